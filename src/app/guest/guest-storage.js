// The guest session's storage: records in AsyncStorage, images (base64 JPEG) in files.
import AsyncStorage from '@react-native-async-storage/async-storage'

async function listKeys (prefix) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
}

export function createGuestStorage ({ joinCode, files }) {
  const eventPrefix = `guest:${joinCode}:`
  const valuePrefix = `${eventPrefix}value:`
  const shotPrefix = `${eventPrefix}shot:`
  const imageDirectory = `${files.documentDirectory}/shots/${joinCode}`
  const getImagePath = clientId => `${imageDirectory}/${clientId}.jpg`

  async function listShots () {
    const entries = await AsyncStorage.multiGet(await listKeys(shotPrefix))
    return entries.map(([, json]) => JSON.parse(json))
  }

  return {
    readValue: async key => JSON.parse(await AsyncStorage.getItem(valuePrefix + key)),
    writeValue: (key, value) => AsyncStorage.setItem(valuePrefix + key, JSON.stringify(value)),

    listShots,
    writeShot: shot => AsyncStorage.setItem(shotPrefix + shot.clientId, JSON.stringify(shot)),

    // Null refuses the shot for good, so only a missing file gives it; a failed read rejects.
    async readImage (clientId) {
      const path = getImagePath(clientId)
      return await files.getFileSize(path) > 0 ? files.readBase64(path) : null
    },
    writeImage: (clientId, base64) => files.writeBase64({ path: getImagePath(clientId), base64 }),
    deleteImage: clientId => files.deleteFile(getImagePath(clientId)),

    // Rejects for an unsent shot that is not in `refusedClientIds`: a session whose read failed does
    // not know of every shot.
    async clear ({ refusedClientIds = [] } = {}) {
      const unsentCount = (await listShots())
        .filter(shot => shot.status !== 'sent' && !refusedClientIds.includes(shot.clientId))
        .length
      if (unsentCount > 0) throw new Error(`cannot clear the storage of ${unsentCount} unsent shots`)
      await AsyncStorage.multiRemove(await listKeys(eventPrefix))
      await files.deleteFile(imageDirectory)
    }
  }
}
