import './camera-help.css'
import { formatCount } from '#shared/count-format.js'
import { detectBrowser } from '#web/browser/detect-browser.js'
import { CopyLink } from '#web/components/common/copy-link.jsx'
import { Icon } from '#web/components/common/icon.jsx'
import { RetryButton } from '#web/components/common/retry-button.jsx'
import { Steps } from '#web/components/common/steps.jsx'
import { ConnectionBanner } from '#web/components/layout/connection-banner.jsx'
import { PageHeading } from '#web/components/layout/page-heading.jsx'
import { Page } from '#web/components/layout/page.jsx'
import { RecoveryLink } from '#web/components/recovery/recovery-link.jsx'
import { useSessionSnapshot } from '#web/hooks/use-services.js'
import { getCameraAdvice } from './camera-advice.js'

/** The steps that get a failed camera working, with a retry. `children` is one more action. */
export function CameraHelp ({ errorKind, onRetry, children }) {
  const { event, guest, shotsLeft } = useSessionSnapshot()
  const advice = getCameraAdvice({ errorKind, ...detectBrowser() })
  const shotCount = guest ? shotsLeft : event.shots_per_guest
  const joinUrl = window.location.origin + window.location.pathname

  const footer = (
    <>
      {advice.needsOtherBrowser && (guest ? <RecoveryLink /> : <CopyLink url={joinUrl} />)}
      <RetryButton variant={advice.needsOtherBrowser ? 'plain' : 'primary'} onRetry={onRetry} />
      {children}
    </>
  )

  return (
    <Page
      class='camera-help'
      header={<p class='page-title truncate'><bdi>{event.name}</bdi></p>}
      banner={<ConnectionBanner />}
      footer={footer}
    >
      <Icon path={advice.icon} size={48} />
      <PageHeading title={advice.title} />
      <p class='secondary'>
        Your {formatCount(shotCount, 'shot')} {shotCount === 1 ? 'is' : 'are'} waiting. {advice.reason}
      </p>
      <Steps title='Three steps' steps={advice.steps} />
      {advice.hint && <p class='hint'>{advice.hint}</p>}
    </Page>
  )
}
