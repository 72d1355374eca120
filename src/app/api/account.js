import { useMutation } from '@tanstack/react-query'

import { useTelemetry } from '#app/hooks/use-telemetry.js'

import { queueRevocation } from './session-revocation.js'
import { useApiClient, useSession } from './session.jsx'

export function useRequestCode () {
  const client = useApiClient()
  return useMutation({ mutationFn: email => client.post('/auth/code', { email }) })
}

export function useVerifyCode () {
  const { client, startSession } = useSession()
  const telemetry = useTelemetry()

  return useMutation({
    mutationFn: async ({ email, code }) => {
      const { data } = await client.post('/auth/verify', { email, code })
      await startSession(data)
      telemetry.report('sign_in_completed')
    }
  })
}

/** Ends the session on the phone at once, also offline. `useSessionRevocation` tells the server. */
export function useSignOut () {
  const { token, endSession } = useSession()
  return useMutation({ mutationFn: () => queueRevocation(token).finally(endSession) })
}

export function useDeleteAccount () {
  const { deleteAccount } = useSession()
  return useMutation({ mutationFn: deleteAccount })
}
