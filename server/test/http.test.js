import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assertError } from '#test/support/assertions.js'
import { shareTestServer } from '#test/support/test-server.js'
import { waitUntil } from '#test/support/wait-until.js'

const server = shareTestServer({ runsWorker: false })

async function postText (path, body) {
  const headers = { 'Content-Type': 'application/json' }
  const response = await fetch(new URL(path, server.url), { method: 'POST', headers, body })
  return { status: response.status, body: await response.json() }
}

test('reports health', async () => {
  assert.deepEqual((await server.request(null, 'GET', '/health')).body, { status: 'ok' })
})

test('reports health to a HEAD request', async () => {
  assert.equal((await server.request(null, 'HEAD', '/health')).status, 200)
})

test('returns the error shape for an unknown route', async () => {
  assertError(await server.request(null, 'GET', '/nothing-here'), 404, 'not_found')
})

test('returns 400 for malformed JSON', async () => {
  assertError(await postText('/auth/code', '{"email":'), 400, 'validation_failed')
})

test('returns 400 for a missing body', async () => {
  assertError(await postText('/auth/code', ''), 400, 'validation_failed')
})

test('returns 413 for a JSON body past 100 KB', async () => {
  const body = JSON.stringify({ email: 'x'.repeat(200_000) })

  assertError(await postText('/auth/code', body), 413, 'payload_too_large')
})

test('returns 400 for a path with a broken percent escape', async () => {
  assertError(await server.request(null, 'GET', '/invitations/%E0%A4%A'), 400, 'validation_failed')
})

test('sends security headers that allow only its own scripts', async () => {
  const { headers } = await server.request(null, 'GET', '/health')

  assert.match(headers.get('Content-Security-Policy'), /script-src 'self';/)
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff')
  assert.equal(headers.get('Referrer-Policy'), 'no-referrer')
})

test('keeps the details of an unexpected error in the log', async t => {
  const host = await server.createHost()
  t.mock.method(server.database, 'query', () => Promise.reject(new Error('private detail')), { times: 1 })

  const response = await server.request(host, 'GET', '/me')

  assertError(response, 500, 'internal_error')
  assert.doesNotMatch(response.body.error.message, /private detail/)
  assert.ok(await waitUntil(() => server.logs.some(record => record.err?.message === 'private detail')))
})

test('logs route patterns, and no token, code, address or link secret', async () => {
  const event = await server.createEvent()
  const { email, token } = event.host
  const guest = await server.joinGuest(event)
  await server.request(null, 'POST', '/auth/code', { body: { email } })
  await server.request(null, 'POST', '/auth/verify', { body: { email, code: server.mailbox.getSignInCode(email) } })
  const headers = { Cookie: `device_token=${guest.deviceToken}` }
  await server.request(null, 'GET', `/invitations/${event.join_code}`, { headers })
  const { body: link } = await server.request(guest, 'POST', `/invitations/${event.join_code}/recovery-links`)
  await waitUntil(() => server.logs.some(record => record.route === '/invitations/:joinCode/recovery-links'))

  const logText = JSON.stringify(server.logs.map(({ time, ...record }) => record))

  const code = server.mailbox.getSignInCode(email)
  const secrets = [token, email, code, guest.deviceToken, event.join_code, link.url.split('=')[1]]
  assert.deepEqual(secrets.filter(secret => logText.includes(secret)), [])
})
