import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { NativeRouter } from 'react-router-native'

import { connectQueryManagers, createQueryClient } from '#app/api/query-client.js'
import { createPersistOptions } from '#app/api/query-persistence.js'
import { useSessionRevocation } from '#app/api/session-revocation.js'
import { SessionProvider, useSession } from '#app/api/session.jsx'
import { HostStreamProvider } from '#app/api/stream.jsx'
import { TelemetryProvider } from '#app/api/telemetry.jsx'
import { AppRoutes } from '#app/app-routes.jsx'
import { useTestShotCleanup } from '#app/components/camera/use-test-shots.js'
import { FlashMessages } from '#app/components/common/flash-messages.jsx'
import { ErrorBoundary } from '#app/components/layout/error-boundary.jsx'
import { ScreenStack } from '#app/components/layout/screen-stack.jsx'
import { GuestSessionsProvider } from '#app/guest/guest-sessions-provider.jsx'
import { useDeepLinks } from '#app/hooks/use-deep-links.js'
import { useDownloadCleanup } from '#app/hooks/use-download-cleanup.js'
import { useHostNotifications } from '#app/hooks/use-host-notifications.js'
import { usePurchaseRecovery } from '#app/hooks/use-purchase-recovery.js'
import { ServicesContext } from '#app/hooks/use-services.js'
import { ROUTES } from '#app/routes.js'
import { colors } from '#shared/tokens.js'

const ROUTER_FLAGS = { v7_relativeSplatPath: true, v7_startTransition: false }

/** The entry point hands in everything that needs the platform. */
export function App ({ services, initialPath = ROUTES.events, SafeArea = SafeAreaProvider }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeArea>
          <KeyboardProvider>
            <TelemetryProvider>
              <ErrorBoundary>
                <DataProviders>
                  <NativeRouter initialEntries={[initialPath]} future={ROUTER_FLAGS}>
                    <Screens />
                  </NativeRouter>
                </DataProviders>
              </ErrorBoundary>
            </TelemetryProvider>
            <FlashMessages />
          </KeyboardProvider>
        </SafeArea>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}

function DataProviders ({ children }) {
  const [queryClient] = useState(createQueryClient)
  const [persistOptions] = useState(createPersistOptions)

  useEffect(connectQueryManagers, [])

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionProvider persister={persistOptions.persister}>
        <HostStreamProvider>
          <GuestSessionsProvider>{children}</GuestSessionsProvider>
        </HostStreamProvider>
      </SessionProvider>
    </PersistQueryClientProvider>
  )
}

function Screens () {
  const { token } = useSession()
  useDeepLinks()
  useSessionRevocation()

  // The key discards every screen of the previous session.
  return (
    <BottomSheetModalProvider key={token}>
      <ScreenStack Routes={AppRoutes} />
      {token && <HostTasks />}
    </BottomSheetModalProvider>
  )
}

function HostTasks () {
  useHostNotifications()
  usePurchaseRecovery()
  useDownloadCleanup()
  useTestShotCleanup()
  return null
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.light.background }
})
