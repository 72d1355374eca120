import { ActionRow } from '#web/components/common/action-row.jsx'
import { LegalLinks } from '#web/components/layout/legal-links.jsx'
import { SwitchBrowserAction } from '#web/components/recovery/switch-browser-action.jsx'
import { RefusedShots } from '#web/components/roll/refused-shots.jsx'
import { RollGrid } from '#web/components/roll/roll-grid.jsx'

export function OwnPhotos ({ onOpenPhoto }) {
  return (
    <>
      <RefusedShots />
      <RollGrid onOpenPhoto={onOpenPhoto} />
      <ActionRow><SwitchBrowserAction /></ActionRow>
      <LegalLinks />
    </>
  )
}
