import { FilmStrip } from '#web/components/common/film-strip.jsx'
import { PageHeading } from './page-heading.jsx'
import { Page } from './page.jsx'

/** A page whose content is one message, under a film strip when it has an `icon`. */
export function MessagePage ({ icon, label, title, banner, footer, children }) {
  return (
    <Page class='message-page' banner={banner} footer={footer}>
      {icon && <FilmStrip icon={icon} />}
      <PageHeading label={label} title={title} />
      {children}
    </Page>
  )
}
