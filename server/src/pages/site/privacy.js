// Keep this page in step with docs/privacy.md and with what the code stores.

import { html } from '#src/html.js'
import { renderSitePage, renderSupportLink } from '#src/pages/site-layout.js'

export function renderPrivacyPage (config) {
  return renderSitePage({
    title: 'Privacy policy',
    body: html`
      <h1>Privacy policy</h1>
      <p class="lead">Albums are private. We show no ads, sell no data and use no third-party
        trackers. ${config.operatorName} runs this service and is responsible for your data.</p>

      <h2>What we collect, and why</h2>
      <ul>
        <li><strong>From hosts:</strong> your email address, to sign you in and tell you when an
          album is ready; your events’ names, times, time zone and rules; and a random identifier
          of your app installation, for notifications.</li>
        <li><strong>From guests:</strong> the name you type, when you joined, and a random token
          that lets your phone return to your roll. A browser keeps it in our only cookie, for
          400 days after you last open an event’s link.</li>
        <li><strong>Photos</strong> taken with the event’s camera, with who took them and when,
          their look, and whether they are selfies. We remove location and device details from
          every photo. Test Camera shots never leave your phone.</li>
        <li><strong>Reports:</strong> which photo was reported. We don’t record who reported it.</li>
        <li><strong>Purchases:</strong> the size, the price and the store’s transaction number.
          Apple or Google takes the payment. We never see your card.</li>
        <li><strong>Usage data and diagnostics:</strong> daily counts of a few actions, such as a
          shot being taken, and error messages. They aren’t linked to you, and we remove names,
          addresses, tokens and join codes from them.</li>
        <li><strong>Your IP address,</strong> briefly, to limit sign-in attempts.</li>
      </ul>

      <h2>Who sees it</h2>
      <ul>
        <li>Anyone with an event’s link or code sees its name, times and rules, and can join while
          it runs. No event can be listed or searched.</li>
        <li>The host sees each guest’s name, when they joined, their shot count and every photo.</li>
        <li>Before the reveal, photos are shown only blurred, and guests see only their own. After
          it, guests see every photo with its taker’s name, unless the host keeps the album
          private.</li>
        <li>The host can make a download link for the whole album. Anyone they give it to gets
          every photo, with its taker’s name, for 7 days.</li>
        <li>The providers that run our servers and deliver our email handle data on our behalf.
          The album-ready email includes a few blurred frames.</li>
      </ul>

      <h2>How long we keep it</h2>
      <ul>
        <li>Your email address: until you delete your account.</li>
        <li>Events, guest names and photos: until the host deletes the event or their account. A
          photo that the host deletes is hidden at once and erased within minutes. A removed guest’s
          name and photos are hidden from everyone, and erased with the event.</li>
        <li>The file behind a download link: until the link expires.</li>
        <li>Usage data and diagnostics: 30 days.</li>
        <li>Purchase records: kept after an account is deleted, with no link to the person.</li>
        <li>Backups: something deleted can remain in a backup until that backup is replaced.</li>
        <li>On your phone: shots that are waiting to be sent or didn’t reach the album, a tiny blurred
          copy of each shot, and what you last viewed, so that Unspool works offline. Clearing this
          site’s data, or deleting the app, removes them.</li>
      </ul>

      <h2>Your choices</h2>
      <p>Hosts can download an album, delete a photo or an event, and
        <a href="/account-deletion">delete their account</a> at any time. Guests can ask the host to
        delete a photo, or report it in the album. To get a copy of your data, or to have it
        corrected or erased, write to ${renderSupportLink(config)}.</p>`
  })
}
