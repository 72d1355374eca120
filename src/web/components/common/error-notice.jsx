import { mdiAlertCircleOutline } from '@mdi/js'

import { getErrorMessage } from '#shared/messages.js'
import { Notice } from './notice.jsx'

export function ErrorNotice ({ code }) {
  return <Notice icon={mdiAlertCircleOutline} tone='error'>{getErrorMessage(code)}</Notice>
}
