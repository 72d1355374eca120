import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

const MAX_RETRY_COUNT = 2

/**
 * A long, cancellable transfer that continues where it stopped. `run({ signal, onProgress })` is
 * called again after a lost connection, once the app is in the foreground. Transfers with the same
 * `scopeId` never overlap, and unmounting cancels.
 */
export function useTransfer ({ scopeId, run, onSuccess }) {
  const controllerRef = useRef(null)
  const [progress, setProgress] = useState(null)

  function runTransfer (signal) {
    return run({
      signal,
      onProgress (value) {
        if (!signal.aborted) setProgress(value)
      }
    })
  }

  const mutation = useMutation({
    scope: { id: scopeId },
    mutationFn: runTransfer,
    retry: (failureCount, error) => error.code === 'network_error' && failureCount < MAX_RETRY_COUNT
  })

  useEffect(() => () => controllerRef.current?.abort(), [])

  function start () {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    mutation.mutate(controllerRef.current.signal, { onSuccess })
  }

  function reset () {
    controllerRef.current?.abort()
    mutation.reset()
    setProgress(null)
  }

  const { status, error, data: result } = mutation
  return { status, error, result, progress, start, reset }
}
