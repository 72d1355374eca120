import { QueryClientProvider } from '@tanstack/react-query'
import { renderHookAsync, waitFor } from '@testing-library/react-native'

import { createQueryClient } from '#app/api/query-client.js'
import { createPersistOptions } from '#app/api/query-persistence.js'
import { writeSession } from '#app/api/session-storage.js'
import { SessionProvider } from '#app/api/session.jsx'
import { ServicesContext } from '#app/hooks/use-services.js'

import { getServerUrl } from './server.js'

/** Renders `useHook` signed in as `host`, without screens and without the stream's refetches. */
export async function renderApiHook (useHook, { host }) {
  await writeSession({ token: host.token, host: { id: host.id, email: host.email } })
  const services = { serverUrl: getServerUrl() }
  const queryClient = createQueryClient()
  const { persister } = createPersistOptions()

  function Providers ({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SessionProvider persister={persister}>{children}</SessionProvider>
        </QueryClientProvider>
      </ServicesContext>
    )
  }

  const { result } = await renderHookAsync(useHook, { wrapper: Providers })
  await waitFor(() => {
    if (!result.current) throw new Error('useHook has not rendered')
  })
  return result
}
