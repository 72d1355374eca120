import './styles/base.css'
import { render } from 'preact'

import { parseJoinCode } from '#shared/join-link.js'
import { App } from '#web/app.jsx'
import { createNavigation } from '#web/browser/navigation.js'
import { createDeferredLoader } from '#web/deferred-loader.js'
import { ServicesContext } from '#web/hooks/use-services.js'
import { UnknownLinkPage } from '#web/pages/unknown-link.jsx'
import { createBrowserSession } from '#web/platform/browser-session.js'

function startApp (joinCode) {
  const { session, telemetry } = createBrowserSession({ joinCode })
  const deferredLoader = createDeferredLoader({ telemetry })
  const services = { session, telemetry, deferredLoader, navigation: createNavigation() }
  session.start()
  return <ServicesContext.Provider value={services}><App /></ServicesContext.Provider>
}

// iOS applies :active, the pressed state of every control, only if the page listens for touches.
document.addEventListener('touchstart', () => {}, { passive: true })

// The path is /j/<code>, and the code may have been typed by hand or end in a sentence's full stop.
const [, , typedCode = ''] = window.location.pathname.split('/')
const joinCode = parseJoinCode(decodeURIComponent(typedCode).replace(/[^a-z0-9]/gi, ''))
render(joinCode ? startApp(joinCode) : <UnknownLinkPage />, document.getElementById('app'))
