import { mdiLinkVariantOff } from '@mdi/js'

import { Button } from '#web/components/common/button.jsx'
import { LegalLinks } from '#web/components/layout/legal-links.jsx'
import { MessagePage } from '#web/components/layout/message-page.jsx'

/** Needs no session, so that it also serves a URL without a well-formed join code. */
export function UnknownLinkPage ({ children }) {
  const footer = <Button href='/'>Type the code</Button>

  return (
    <MessagePage icon={mdiLinkVariantOff} title='We can’t find this event' footer={footer}>
      <p class='secondary'>
        The link may be cut short, or the event was deleted. Scan the code again, or ask the host for
        the link.
      </p>
      {children}
      <LegalLinks />
    </MessagePage>
  )
}
