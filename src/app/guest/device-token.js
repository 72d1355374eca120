import AsyncStorage from '@react-native-async-storage/async-storage'
import { getRandomBytes } from 'expo-crypto'

const STORAGE_KEY = 'device-token'
const TOKEN_BYTE_COUNT = 32

function generateToken () {
  const base64 = btoa(String.fromCharCode(...getRandomBytes(TOKEN_BYTE_COUNT)))
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}

/** Rejects when storage fails: a token that is replaced or never stored loses the guest's rolls. */
export async function loadDeviceToken () {
  const storedToken = await AsyncStorage.getItem(STORAGE_KEY)
  if (storedToken) return storedToken

  const token = generateToken()
  await AsyncStorage.setItem(STORAGE_KEY, token)
  return token
}
