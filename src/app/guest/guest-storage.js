// The guest session's storage: records in AsyncStorage, images (base64 JPEG) in files.
import AsyncStorage from '@react-native-async-storage/async-storage'

export function createGuestStorage ({ joinCode, files }) {
  const valuePrefix = `guest:${joinCode}:value:`
  const shotPrefix = `guest:${joinCode}:shot:`
  const getImagePath = clientId => `${files.documentDirectory}/shots/${joinCode}/${clientId}.jpg`

  return {
    readValue: async key => JSON.parse(await AsyncStorage.getItem(valuePrefix + key)),
    writeValue: (key, value) => AsyncStorage.setItem(valuePrefix + key, JSON.stringify(value)),

    async listShots () {
      const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(shotPrefix))
      const entries = await AsyncStorage.multiGet(keys)
      return entries.map(([, json]) => JSON.parse(json))
    },
    writeShot: shot => AsyncStorage.setItem(shotPrefix + shot.clientId, JSON.stringify(shot)),

    // Null refuses the shot for good, so only a missing file gives it; a failed read rejects.
    async readImage (clientId) {
      const path = getImagePath(clientId)
      return await files.getFileSize(path) > 0 ? files.readBase64(path) : null
    },
    writeImage: (clientId, base64) => files.writeBase64({ path: getImagePath(clientId), base64 }),
    deleteImage: clientId => files.deleteFile(getImagePath(clientId))
  }
}
