import AsyncStorage from '@react-native-async-storage/async-storage'

const STORAGE_KEY = 'session'

/** @returns {Promise<{ token: string, host: { id: string, email: string } } | null>} */
export async function readSession () {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))
}

export function writeSession (session) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session))
}

export function deleteSession () {
  return AsyncStorage.removeItem(STORAGE_KEY)
}
