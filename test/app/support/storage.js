import { expect } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

/** Returns every value in AsyncStorage as one string. */
export async function readPersistedText () {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  return entries.map(([, value]) => value).join('\n')
}

/** The query cache is written at most once a second. */
export function waitForPersistedText (text) {
  return waitFor(async () => expect(await readPersistedText()).toContain(text))
}
