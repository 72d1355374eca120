import { SafeAreaFrameContext, SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context'

import { readSession, writeSession } from '#app/api/session-storage.js'
import { App } from '#app/app.jsx'
import { showInfo } from '#app/components/common/flash-messages.jsx'
import { createFakeBilling } from '#dev/fakes/billing.js'
import { createFakeServices } from '#dev/fakes/services.js'
import { createFakeSharing } from '#dev/fakes/sharing.js'
import { emulateFontScale } from '#dev/font-scale.js'

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 }

function PhoneSafeArea ({ children }) {
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: window.innerWidth, height: window.innerHeight }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}

async function storeSession ({ serverUrl, token }) {
  if ((await readSession())?.token === token) return

  const response = await fetch(`${serverUrl}/me`, { headers: { Authorization: `Bearer ${token}` } })
  if (response.ok) await writeSession({ token, host: await response.json() })
}

// A browser has no share sheet, so a link is copied and a file is downloaded.
async function shareInBrowser ({ files, url, path }) {
  if (url) {
    await navigator.clipboard?.writeText(url).then(() => showInfo('Preview: link copied'), () => {})
    return
  }
  const anchor = document.createElement('a')
  anchor.href = URL.createObjectURL(new Blob([await files.readBytes(path)]))
  anchor.download = path.split('/').at(-1)
  anchor.click()
}

export async function createPreviewApp (parameters) {
  const serverUrl = parameters.get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL
  if (parameters.has('token')) await storeSession({ serverUrl, token: parameters.get('token') })
  if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')))

  const services = {
    ...createFakeServices({ serverUrl }),
    billing: createFakeBilling({ delayMs: 900 }),
    sharing: createFakeSharing({ onShare: item => shareInBrowser({ files: services.files, ...item }) })
  }
  globalThis.previewServices = services

  return (
    <App
      services={services}
      initialPath={parameters.get('path') ?? undefined}
      SafeArea={parameters.get('insets') === '1' ? PhoneSafeArea : SafeAreaProvider}
    />
  )
}
