// What a person sees at a download link that has no file to give.

import { renderMessagePage } from '#src/pages/site/error.js'

export const EXPORT_ERROR_MESSAGES = {
  export_building: {
    title: 'Packing your album',
    text: 'The download starts by itself in a moment. Once it has, you can close this page.'
  },
  export_failed: {
    title: 'We couldn’t pack this album',
    text: 'The photos are safe. The host can make a new link with Download as one file in the app.'
  },
  export_expired: {
    title: 'This link has expired',
    text: 'Links last 7 days. The host can make a new one with Download as one file in the app.'
  },
  album_locked: {
    title: 'This album is still developing',
    text: 'Come back after the reveal.'
  },
  album_empty: {
    title: 'This album is empty',
    text: 'There are no photos in it to download.'
  }
}

export function renderExportErrorPage (code) {
  return renderMessagePage(EXPORT_ERROR_MESSAGES[code])
}
