import { RefusedShots } from '#web/components/roll/refused-shots.jsx'
import { UnknownLinkPage } from './unknown-link.jsx'

/** An event that was deleted can leave unsent shots on the device. */
export function NotFoundPage () {
  return <UnknownLinkPage><RefusedShots /></UnknownLinkPage>
}
