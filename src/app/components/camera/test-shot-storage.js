// Test shots never leave the phone: a list in AsyncStorage, and a JPEG file for each look of each.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import { LOOK_IDS } from '#shared/looks/catalog.js'

const STORAGE_KEY = 'test-shots'

// Enough for a phone's screen, which is the only place that shows a test shot.
const MAX_TEST_SHOT_EDGE = 1440

const getDirectory = files => `${files.documentDirectory}/test-shots`

export const getTestShotPath = ({ files, shotId, look }) => `${getDirectory(files)}/${shotId}/${look}.jpg`

/** @returns {Promise<Array<{ id: string, look: string, takenAt: string }>>} The newest first. */
export async function listTestShots () {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? []
}

async function updateTestShots (update) {
  const shots = update(await listTestShots())
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(shots))
  return shots
}

/** Renders `frame` in every look, for comparing. `look` is the chosen one. Returns the new list. */
export async function addTestShot ({ services: { camera, files }, frame, look }) {
  const shot = { id: randomUUID(), look, takenAt: new Date().toISOString() }
  try {
    for (const lookId of LOOK_IDS) {
      const { base64 } = await camera.renderPhoto({ frame, look: lookId, maxEdge: MAX_TEST_SHOT_EDGE })
      await files.writeBase64({ path: getTestShotPath({ files, shotId: shot.id, look: lookId }), base64 })
    }
    return await updateTestShots(shots => [shot, ...shots])
  } catch (error) {
    await files.deleteFile(`${getDirectory(files)}/${shot.id}`)
    throw error
  }
}

/** Returns the new list. */
export async function deleteTestShot ({ files, shotId }) {
  const remainingShots = await updateTestShots(shots => shots.filter(shot => shot.id !== shotId))
  await files.deleteFile(`${getDirectory(files)}/${shotId}`)
  return remainingShots
}

export async function deleteAllTestShots (files) {
  await AsyncStorage.removeItem(STORAGE_KEY)
  await files.deleteFile(getDirectory(files))
}
