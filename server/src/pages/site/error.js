// What a browser gets in place of a JSON error.

import { html } from '#src/html.js'
import { renderFilmStrip, renderSitePage } from '#src/pages/site-layout.js'

const BROKEN_LINK_MESSAGE = {
  title: 'This link doesn’t work',
  text: 'Check that you copied all of it, or ask the host to send it again.',
  action: html`<a class="button" href="/">Go to the home page</a>`
}

const SERVER_FAILURE_MESSAGE = {
  title: 'The film jammed',
  text: 'Something went wrong on our side, not on your phone. Try again in a moment.',
  // An empty href is the page's own address.
  action: html`<a class="button" href="">Try again</a>`
}

export function renderMessagePage ({ title, text, action = '' }) {
  return renderSitePage({
    title,
    body: html`
      ${renderFilmStrip(['', '', '', ''])}
      <h1>${title}</h1>
      <p class="lead">${text}</p>
      ${action}`
  })
}

export function renderErrorPage (status) {
  return renderMessagePage(status >= 500 ? SERVER_FAILURE_MESSAGE : BROKEN_LINK_MESSAGE)
}
