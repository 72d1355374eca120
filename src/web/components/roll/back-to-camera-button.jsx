import { mdiCameraOutline } from '@mdi/js'

import { Button } from '#web/components/common/button.jsx'
import { useHistoryValue } from '#web/hooks/use-history-value.js'

export function BackToCameraButton () {
  const [, , closeView] = useHistoryValue('view')
  return <Button icon={mdiCameraOutline} onClick={closeView}>Back to camera</Button>
}
