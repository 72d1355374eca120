import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { useApiClient } from './session.jsx'

const STORAGE_KEY = 'push-token'

/** Registers this installation once. As a query, it is tried again on each reconnect until it succeeds. */
export function usePushRegistration () {
  const client = useApiClient()

  useQuery({
    queryKey: ['push-token'],
    async queryFn ({ signal }) {
      const token = await AsyncStorage.getItem(STORAGE_KEY) ?? randomUUID()
      await AsyncStorage.setItem(STORAGE_KEY, token)
      await client.put('/me/push-token', { token }, { signal })
      return token
    },
    staleTime: 'static',
    meta: { persist: false }
  })
}
