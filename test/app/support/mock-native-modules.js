// Each library's own mock of its native side. The app's services are handed in as fakes instead.
import { jest } from '@jest/globals'

import { fetchThroughNetwork } from './network.js'
import { NodeXMLHttpRequest } from './xml-http-request.js'

globalThis.XMLHttpRequest = NodeXMLHttpRequest
Object.defineProperty(globalThis, 'fetch', { value: fetchThroughNetwork, writable: true, configurable: true })

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto')
  return {
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: array => crypto.randomFillSync(array)
  }
})

// Nothing is laid out in Jest, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 })
}))

// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }))
