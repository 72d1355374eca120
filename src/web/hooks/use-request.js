import { useCallback, useState } from 'preact/hooks'

/** Tracks calls of the async `request`. `status` is idle, pending, success or error. */
export function useRequest (request) {
  const [state, setState] = useState({ status: 'idle' })

  const send = useCallback(async (...parameters) => {
    setState({ status: 'pending' })
    try {
      setState({ status: 'success', result: await request(...parameters) })
    } catch (error) {
      setState({ status: 'error', errorCode: error.code })
    }
  }, [request])

  return { ...state, send }
}
