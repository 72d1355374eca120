import { expect, test } from '@jest/globals'
import { QueryClient } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client'
import { Buffer } from 'node:buffer'

import { createPersistOptions } from '#app/api/query-persistence.js'

import { readPersistedText } from '../support/storage.js'

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024
const LARGE_DATA = '佐'.repeat(200_000)

/** Saves each `[name, data]` as a query, the last one as the newest, and returns the restored client. */
async function saveAndRestore (entries) {
  const queryClient = new QueryClient()
  entries.forEach(([name, data], index) => {
    queryClient.setQueryData([name], data, { updatedAt: Date.now() - 1000 * (entries.length - index) })
  })
  await persistQueryClientSave({ queryClient, ...createPersistOptions() })

  const restoredClient = new QueryClient()
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() })
  return restoredClient
}

function createLargeEntries (count) {
  return Array.from({ length: count }, (_, index) => [`large-${index}`, LARGE_DATA])
}

test('stores only the first page of an album', async () => {
  const restoredClient = await saveAndRestore([['photos', { pages: ['first', 'second'] }]])

  expect(restoredClient.getQueryData(['photos'])).toEqual({ pages: ['first'] })
})

test('stays under Android’s limit for one value', async () => {
  await saveAndRestore(createLargeEntries(20))

  expect(Buffer.byteLength(await readPersistedText())).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES)
})

test('keeps the newest queries, and older ones that still fit', async () => {
  const restoredClient = await saveAndRestore([['small', 'data'], ...createLargeEntries(5)])

  const names = restoredClient.getQueryCache().getAll().map(query => query.queryKey[0])
  expect(names).toEqual(['large-4', 'large-3', 'large-2', 'small'])
})
