import { html } from '#src/html.js'
import { renderSitePage, renderSupportLink } from '#src/pages/site-layout.js'

export function renderAccountDeletionPage (config) {
  return renderSitePage({
    title: 'Delete your account',
    body: html`
      <h1>Delete your account</h1>
      <p class="lead">This erases your email address and all your events, with every guest and photo
        in them. It can’t be undone, so download the albums you want first.</p>

      <form id="email-form" method="post">
        <p>In the app, open Account and choose Delete account. Or do it here:</p>
        <label for="email">Your account’s email</label>
        <input id="email" name="email" type="email" autocomplete="email" required>
        <p role="alert"></p>
        <button>Email me a code</button>
      </form>
      <form id="code-form" method="post" hidden>
        <label for="code">The 6-digit code we emailed you</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
        <p role="alert"></p>
        <button class="destructive">Delete everything</button>
        <a class="form-link" href="">No email? Start again</a>
      </form>
      <p id="confirmation" class="display" role="status" hidden>
        Your account and its events are <strong>Deleted</strong>
      </p>

      <h2>What stays</h2>
      <p>Purchase records stay, with no link to you. Shots that you took as a guest at someone
        else’s event stay in their album.</p>

      <h2>Guests have no account</h2>
      <p>An event’s host can delete any of your photos. To have your name erased too, write to
        ${renderSupportLink(config)}.</p>
      <script type="module" src="/site/account-deletion.js"></script>`
  })
}
