import { mdiCheck, mdiContentCopy } from '@mdi/js'

import { useRequest } from '#web/hooks/use-request.js'
import { Button } from './button.jsx'
import { TextField } from './text-field.jsx'

const writeClipboard = text => navigator.clipboard.writeText(text)

/** A link with a Copy button. In-app browsers can deny the clipboard, so it is selectable too. */
export function CopyLink ({ url }) {
  const copy = useRequest(writeClipboard)
  const isCopied = copy.status === 'success'

  return (
    <>
      <TextField
        label='Link'
        value={url}
        readOnly
        error={copy.status === 'error' && 'Press and hold the link to copy it.'}
        onFocus={event => event.currentTarget.select()}
      />
      <Button icon={isCopied ? mdiCheck : mdiContentCopy} aria-live='polite' onClick={() => copy.send(url)}>
        {isCopied ? 'Copied' : 'Copy link'}
      </Button>
    </>
  )
}
