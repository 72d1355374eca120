import { html } from '#src/html.js'
import { renderFilmStrip, renderSitePage } from '#src/pages/site-layout.js'

const FRAMES = [
  html`<img src="/site/dandelions.jpg" width="300" height="400" alt="">`,
  html`<img src="/site/cat.jpg" width="300" height="400" alt="">`,
  html`<img src="/site/coffee.jpg" width="300" height="400" alt="" class="blurred">`,
  html`<img src="/site/dandelions.jpg" width="300" height="400" alt="" class="blurred">`
]

export function renderLandingPage () {
  return renderSitePage({
    title: 'A shared disposable camera',
    body: html`
      ${renderFilmStrip(FRAMES)}
      <h1>One camera.<br>Every guest.<br>No peeking.</h1>
      <p class="lead">Hand everyone a roll of film and see it all together when it develops.</p>

      <form action="/j">
        <label for="code">Invited? Type the code from the card</label>
        <input id="code" name="code" required autocapitalize="characters" autocomplete="off"
          spellcheck="false" aria-describedby="code-hint">
        <p id="code-hint" class="hint">It’s the last 10 characters of the link.</p>
        <button>Join the event</button>
      </form>

      <h2>Hosting a wedding, a party or a trip</h2>
      <ol class="steps">
        <li><span><strong>Load the film.</strong> In the Unspool app, give each guest 16, 24 or 32
          shots and choose when the album develops.</span></li>
        <li><span><strong>Put the card on the table.</strong> Guests scan it and shoot. They need
          no app and no account.</span></li>
        <li><span><strong>Wait for the reveal.</strong> Photos stay blurred until then, even for
          you. Then the whole album is yours to keep.</span></li>
      </ol>
      <p class="lead">Free for up to 5 guests. For up to 300, you pay once. No subscription.</p>`
  })
}
