// The test login and the mail page.

import { Router } from 'express'

import { TEST_HOST_EMAIL } from '#dev/seed.js'
import { createSession } from '#src/auth/sign-in.js'
import { html } from '#src/html.js'

function renderMessage (message) {
  return html`
    <h2>${message.subject}</h2>
    <p>To ${message.to}</p>
    <iframe title="${message.subject}" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`<base target="_blank">${message.html}`}"></iframe>`
}

function renderMailPage (messages) {
  return String(html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Development mail</title>
      <style>
        body { max-width: 640px; margin: 32px auto; padding: 0 20px; font-family: monospace }
        iframe { width: 100%; height: 480px; border: 1px solid }
      </style>
      <h1>Development mail</h1>
      <p>${messages.length > 0 ? 'Newest first.' : 'Nothing yet.'} Reload for new mail.</p>
      ${messages.toReversed().map(renderMessage)}
    </html>`)
}

export function createDevRouter ({ services, mailCatcher, appPreviewUrl }) {
  const router = Router()

  router.get('/dev/mail', (request, response) => {
    response.send(renderMailPage(mailCatcher.messages))
  })

  router.get('/dev/login', async (request, response) => {
    const { database, clock } = services
    const { token } = await createSession(database, { email: TEST_HOST_EMAIL, now: clock.now() })
    const url = new URL(appPreviewUrl)
    url.searchParams.set('token', token)
    response.redirect(url.href)
  })

  return router
}
