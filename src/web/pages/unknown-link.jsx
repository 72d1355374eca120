import { mdiLinkVariantOff } from '@mdi/js'

import { LegalLinks } from '#web/components/layout/legal-links.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'

/** Needs no session, so that it also serves a URL without a well-formed join code. */
export function UnknownLinkPage ({ children }) {
  return (
    <MessagePage icon={mdiLinkVariantOff} title='We can’t find this event' footer={<LegalLinks />}>
      <p class='secondary'>
        The link may be cut short, or the event was deleted. Scan the code again, or ask the host for
        the link.
      </p>
      {children}
    </MessagePage>
  )
}
