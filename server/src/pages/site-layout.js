// The frame of every page that the server renders itself.

import { html } from '#src/html.js'
import { colors } from '#src/theme.js'

const COLOR_VARIABLES = Object.entries(colors).map(([role, color]) => `--${role}:${color};`)

export function renderSupportLink ({ supportEmail }) {
  return html`<a href="mailto:${supportEmail}">${supportEmail}</a>`
}

/** `frames` is the markup inside each frame; an empty string is an unexposed one. */
export function renderFilmStrip (frames) {
  return html`<div class="film-window" aria-hidden="true">
    <div class="film">${frames.map(frame => html`<div>${frame}</div>`)}</div>
  </div>`
}

/** `body` is the result of the `html` tag. Returns the document as a string. */
export function renderSitePage ({ title, body }) {
  return String(html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Unspool</title>
  <link rel="icon" href="/favicon.svg">
  <style>:root{${COLOR_VARIABLES}}</style>
  <link rel="stylesheet" href="/site/site.css">
</head>
<body>
  <header><a class="wordmark" href="/" aria-label="Unspool">UNSP<span>OO</span>L</a></header>
  <main>${body}</main>
  <footer>
    <a href="/support">Support</a>
    <a href="/privacy">Privacy</a>
    <a href="/terms">Terms</a>
    <a href="/account-deletion">Delete account</a>
  </footer>
</body>
</html>`)
}
