// The copy of the query cache that a cold start shows, also offline.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'

import { CACHE_MAX_AGE_MS } from './query-client.js'

// Android cannot read back an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000

export function createPersistOptions () {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'query-cache',
      serialize: serializeCache
    }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstAlbumPage }
  }
}

// Data whose last refetch failed is kept too: it is what an offline start shows. Each launch
// restarts gcTime, so old data is dropped here.
function shouldPersistQuery ({ state, meta }) {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS
  return state.data !== undefined && isRecent && meta?.persist !== false
}

function keepFirstAlbumPage (data) {
  return data?.pages ? { pages: data.pages.slice(0, 1) } : data
}

function serializeCache ({ clientState, ...cache }) {
  const queries = selectNewestQueries(clientState.queries)
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } })
}

/** Returns the most recently updated queries that fit in MAX_CACHE_LENGTH. */
function selectNewestQueries (queries) {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  const selectedQueries = []
  let remainingLength = MAX_CACHE_LENGTH

  for (const query of newestFirst) {
    const length = JSON.stringify(query).length
    if (length > remainingLength) continue
    selectedQueries.push(query)
    remainingLength -= length
  }
  return selectedQueries
}
