import { afterEach, beforeEach, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { setUpTests } from 'react-native-reanimated'

import { network } from './network.js'
import { phone } from './phone.js'

setUpTests()
// Only a failing test waits this long. It leaves room for the app's real retries on a loaded machine.
configure({ asyncUtilTimeout: 30_000 })

beforeEach(async () => {
  // The real server updates the screen at any moment, which no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  phone.reset()
  Image.clearMemoryCache = jest.fn(async () => true)
  Image.clearDiskCache = jest.fn(async () => true)
  await AsyncStorage.clear()
})

afterEach(() => network.reset())
