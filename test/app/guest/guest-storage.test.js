import { expect, jest, test } from '@jest/globals'

import { createGuestStorage } from '#app/guest/guest-storage.js'
import { createFakeFiles } from '#dev/fakes/files.js'

const createStorage = ({ joinCode = 'AAAAAAAAAA', files = createFakeFiles() } = {}) =>
  createGuestStorage({ joinCode, files })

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

test('clear keeps the values of other events', async () => {
  const otherStorage = createStorage({ joinCode: 'BBBBBBBBBB' })
  await otherStorage.writeValue('preferences', { look: 'bw' })

  await createStorage({ joinCode: 'AAAAAAAAAA' }).clear()

  expect(await otherStorage.readValue('preferences')).toEqual({ look: 'bw' })
})

test('clear rejects and keeps a stored shot that is pending', async () => {
  const storage = createStorage()
  await storage.writeShot({ clientId: 'shot', status: 'pending' })

  await expect(storage.clear()).rejects.toThrow('unsent')

  expect(await storage.listShots()).toHaveLength(1)
})

test('clear rejects for a refused shot that is not in refusedClientIds', async () => {
  const storage = createStorage()
  await storage.writeShot({ clientId: 'unlisted', status: 'refused' })

  await expect(storage.clear({ refusedClientIds: ['listed'] })).rejects.toThrow('unsent')
})
