import { useMutation } from '@tanstack/react-query'

import { useTelemetry } from '#app/hooks/use-telemetry.js'

import { useSession } from './session.jsx'

export function useRequestCode () {
  const { client } = useSession()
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

export function useSignOut () {
  const { client, endSession } = useSession()

  return useMutation({
    // The phone forgets the session at once, also when the server cannot be reached to revoke it.
    mutationFn: () => Promise.allSettled([endSession(), client.delete('/auth/session')])
  })
}

export function useDeleteAccount () {
  const { client, endSession } = useSession()
  return useMutation({ mutationFn: () => client.delete('/me'), onSuccess: endSession })
}
