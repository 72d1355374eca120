// What the operating system tells the app.
import { jest } from '@jest/globals'
import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { act } from '@testing-library/react-native'
import { AppState, BackHandler, Linking, Platform } from 'react-native'

import { network } from './network.js'

const listeners = { appState: new Set(), netInfo: new Set(), url: new Set(), back: new Set() }

function subscribe (type, listener) {
  listeners[type].add(listener)
  return { remove: () => listeners[type].delete(listener) }
}

function emitEvent (type, value) {
  return act(async () => listeners[type].forEach(listener => listener(value)))
}

export const phone = {
  /** @param {'active' | 'background'} state */
  setAppState (state) {
    AppState.currentState = state
    return emitEvent('appState', state)
  },

  setOnline (isConnected) {
    network.setReachable(isConnected)
    return emitEvent('netInfo', { isConnected, isInternetReachable: isConnected })
  },

  openUrl: url => emitEvent('url', { url }),

  /** Call before rendering, in a test that presses the back button. */
  runAndroid () {
    Platform.OS = 'android'
  },

  /** Resolves to false when no handler took the press, so that Android would leave the app. */
  async pressBack () {
    let isHandled
    await act(async () => { isHandled = [...listeners.back].reverse().some(listener => listener()) })
    return isHandled
  },

  reset () {
    Object.values(listeners).forEach(set => set.clear())
    Platform.OS = 'ios'
    AppState.currentState = 'active'
    AppState.addEventListener = (type, listener) => subscribe('appState', listener)
    BackHandler.addEventListener = (type, listener) => subscribe('back', listener)
    Linking.addEventListener = (type, listener) => subscribe('url', listener)
    Linking.getInitialURL = jest.fn(async () => null)
    Linking.openURL = jest.fn(async () => {})
    NetInfo.addEventListener.mockImplementation(listener => subscribe('netInfo', listener).remove)
    focusManager.setFocused(undefined)
    onlineManager.setOnline(true)
  }
}
