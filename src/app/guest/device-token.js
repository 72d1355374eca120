import AsyncStorage from '@react-native-async-storage/async-storage'
import { getRandomValues } from 'expo-crypto'

const STORAGE_KEY = 'device-token'
const TOKEN_BYTE_COUNT = 32

function generateToken () {
  // Unlike getRandomBytes, this never falls back to Math.random in a debug build.
  const bytes = getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT))
  const base64 = btoa(String.fromCharCode(...bytes))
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
