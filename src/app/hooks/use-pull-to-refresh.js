import { useState } from 'react'

/** Returns a list's refresh props. Its spinner shows only for a pull, not for a live update. */
export function usePullToRefresh (refetch) {
  const [refreshing, setRefreshing] = useState(false)

  async function onRefresh () {
    setRefreshing(true)
    await refetch()
    setRefreshing(false)
  }

  return { refreshing, onRefresh }
}
