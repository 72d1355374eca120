// What the album-ready mail's link shows on a device that does not have the app.

import { html } from '#src/html.js'
import { renderSitePage } from '#src/pages/site-layout.js'

export function renderOpenAlbumPage () {
  return renderSitePage({
    title: 'Open your album',
    body: html`
      <h1>Your album is in the app</h1>
      <p class="lead">Open Unspool on your phone and look in the Inbox.</p>
      <h2>To get it on this device</h2>
      <ol class="steps">
        <li><span>Open the album in the app.</span></li>
        <li><span>Choose <strong>Download as one file</strong>.</span></li>
        <li><span>Share the link with yourself. It works for 7 days on any device.</span></li>
      </ol>`
  })
}
