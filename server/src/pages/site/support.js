import { html } from '#src/html.js'
import { renderSitePage, renderSupportLink } from '#src/pages/site-layout.js'

export function renderSupportPage (config) {
  return renderSitePage({
    title: 'Support',
    body: html`
      <h1>Need a hand?</h1>
      <p class="lead">Write to ${config.operatorName} at ${renderSupportLink(config)}. If it’s about
        an event, tell us its name.</p>

      <h2>The camera won’t open</h2>
      <p>Open the event’s link in Safari or Chrome, not inside a chat app, and allow the camera when
        you’re asked.</p>

      <h2>My shots say pending</h2>
      <p>They’re saved on your phone. Keep the page open somewhere with signal and they send by
        themselves, up to two hours after the event ends. Later ones miss the album, but you can save
        them from My roll after the reveal.</p>

      <h2>I scanned again and my roll is gone</h2>
      <p>You’re in a different browser. In the one you joined in, open My roll and choose Switch
        browser. Or ask the host to tap your name in their app, and scan the code they show you.</p>

      <h2>I paid, but the event is the same size</h2>
      <p>Open the app again while you’re online. It finishes the purchase without charging you
        twice. For a refund, ask Apple or Google.</p>

      <h2>I want a photo taken down</h2>
      <p>Open it in the album and choose Report. The host is told and can delete it for everyone.
        If you took it yourself, ask the host. If that doesn’t settle it, write to us.</p>`
  })
}
