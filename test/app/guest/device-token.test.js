import { expect, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'

import { loadDeviceToken } from '#app/guest/device-token.js'

test('is 32 bytes in base64url', async () => {
  expect(await loadDeviceToken()).toMatch(/^[\w-]{43}$/)
})

test('is the same at the next launch', async () => {
  const token = await loadDeviceToken()

  expect(await loadDeviceToken()).toBe(token)
})

test('is not replaced after a failed read', async () => {
  const token = await loadDeviceToken()
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The device is locked'))

  await expect(loadDeviceToken()).rejects.toThrow('locked')

  expect(await loadDeviceToken()).toBe(token)
})
