import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'

import { useSignOutListener } from '#app/api/session.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { LOOK_IDS } from '#shared/looks/catalog.js'

import {
  addTestShot, deleteAllTestShots, deleteTestShot, getTestShotPath, listTestShots
} from './test-shot-storage.js'

const TEST_SHOTS_KEY = ['test-shots']

export function useTestShots () {
  const query = useQuery({ queryKey: TEST_SHOTS_KEY, queryFn: listTestShots, meta: { persist: false } })
  return query.data ?? []
}

// The scope runs the mutations one after another, since each rewrites the whole list.
function useTestShotsMutation (mutationFn) {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn,
    scope: { id: 'test-shots' },
    onSuccess: shots => shots && queryClient.setQueryData(TEST_SHOTS_KEY, shots)
  })
}

/** `mutate({ captureFrame, look })`. `captureFrame` resolves to null when it is cancelled. */
export function useAddTestShot () {
  const services = useServices()
  return useTestShotsMutation(async ({ captureFrame, look }) => {
    const frame = await captureFrame()
    return frame && addTestShot({ services, frame, look })
  })
}

export function useDeleteTestShot () {
  const { files } = useServices()
  return useTestShotsMutation(shotId => deleteTestShot({ files, shotId }))
}

/** Maps each look to the image source of the shot in that look. */
export function useTestShotSources (shotId) {
  const { files } = useServices()
  return useMemo(() => {
    const getSource = look => ({ uri: files.getUri(getTestShotPath({ files, shotId, look })) })
    return Object.fromEntries(LOOK_IDS.map(look => [look, getSource(look)]))
  }, [files, shotId])
}

/** Keeps the next person who signs in on this phone from seeing the host's test shots. */
export function useTestShotCleanup () {
  const { files } = useServices()
  useSignOutListener(() => deleteAllTestShots(files))
}
