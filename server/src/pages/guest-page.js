// Serves the built guest page, with the link preview that chat apps read without running scripts.

import { readFile } from 'node:fs/promises'
import path from 'node:path'

import express, { Router } from 'express'

import { ApiError } from '#src/errors.js'
import { getJoinUrl, normalizeJoinCode } from '#src/events/join-code.js'
import { findEventByJoinCode } from '#src/events/queries.js'
import { resolveEventState } from '#src/events/state.js'
import { html } from '#src/html.js'

const HEAD_MARKER = '<!--head-->'
const UNKNOWN_EVENT_HEAD = html`<title>Unspool</title>`

function describeEvent (event, now) {
  if (['draft', 'live'].includes(resolveEventState(event, now))) {
    return `You’re invited to shoot. ${event.shots_per_guest} shots each, no app needed.`
  }
  return event.visibility === 'guests'
    ? 'This event has ended. Open the link on the phone you shot with to find the album.'
    : 'This event has ended.'
}

function renderEventHead ({ config, event, now }) {
  const description = describeEvent(event, now)
  return html`<title>${event.name}</title>
    <meta name="description" content="${description}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Unspool">
    <meta property="og:title" content="${event.name}">
    <meta property="og:description" content="${description}">
    <meta property="og:url" content="${getJoinUrl({ config, event })}">
    <meta property="og:image" content="${config.publicUrl}/link-preview.jpg">
    <meta name="twitter:card" content="summary_large_image">`
}

/** `text` is a join code, or a join link with any query that a chat app added. */
function extractJoinCode (text) {
  return normalizeJoinCode(text.match(/\/j\/([^/?#]*)/i)?.[1] ?? text)
}

function readTemplate (directory) {
  return readFile(path.join(directory, 'index.html'), 'utf8').catch(cause => {
    const message = 'GUEST_PAGE_DIRECTORY has no readable index.html; `npm run build` creates it'
    throw new ApiError({ status: 503, code: 'guest_page_unavailable', message, cause })
  })
}

export function createGuestPageRouter ({ config, database, clock }) {
  const router = Router()
  const directory = config.guestPageDirectory

  // The target of the landing page's form.
  router.get('/j', (request, response) => {
    const joinCode = extractJoinCode(String(request.query.code ?? ''))
    response.redirect(joinCode ? `/j/${joinCode}` : '/')
  })

  router.get('/j/:joinCode', async (request, response) => {
    const event = await findEventByJoinCode(database, request.params.joinCode)
    const template = await readTemplate(directory)
    const head = event ? renderEventHead({ config, event, now: clock.now() }) : UNKNOWN_EVENT_HEAD
    response
      .status(event ? 200 : 404)
      .set({ 'Cache-Control': 'private, no-cache', 'X-Robots-Tag': 'noindex' })
      // A replacement function, because a string would expand `$&` in an event's name.
      .send(template.replace(HEAD_MARKER, () => String(head)))
  })

  router.use('/assets', express.static(path.join(directory, 'assets'), { immutable: true, maxAge: '1y' }))
  router.get('/:name.:extension', express.static(directory, {
    index: false,
    redirect: false,
    setHeaders: response => response.set('Cache-Control', 'no-cache')
  }))

  return router
}
