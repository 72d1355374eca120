import { expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'

import { loadDeviceToken } from '#app/guest/device-token.js'
import { createGuestStorage } from '#app/guest/guest-storage.js'
import { createFakeFiles } from '#dev/fakes/files.js'

const createStorage = ({ joinCode = 'AAAAAAAAAA', files = createFakeFiles() } = {}) =>
  createGuestStorage({ joinCode, files })

test('the device token is the same at the next launch', async () => {
  const token = await loadDeviceToken()

  expect(await loadDeviceToken()).toBe(token)
})

test('a failed read does not replace the device token', async () => {
  const token = await loadDeviceToken()
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The device is locked'))

  await expect(loadDeviceToken()).rejects.toThrow('locked')

  expect(await loadDeviceToken()).toBe(token)
})

test('listShots leaves out the shots of other events', async () => {
  await createStorage({ joinCode: 'AAAAAAAAAA' }).writeShot({ clientId: 'own' })
  await createStorage({ joinCode: 'BBBBBBBBBB' }).writeShot({ clientId: 'other' })

  expect(await createStorage({ joinCode: 'AAAAAAAAAA' }).listShots()).toEqual([{ clientId: 'own' }])
})

test('readImage returns null for a missing file', async () => {
  expect(await createStorage().readImage('missing')).toBeNull()
})

test('readImage rejects when an existing file cannot be read', async () => {
  const files = { ...createFakeFiles(), readBase64: jest.fn().mockRejectedValue(new Error('EIO')) }
  const storage = createStorage({ files })
  await storage.writeImage('shot', 'AAAA')

  await expect(storage.readImage('shot')).rejects.toThrow('EIO')
})
