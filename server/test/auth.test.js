import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { MINUTE_MS } from '#src/clock.js'
import { assertError, countOutcomes } from '#test/support/assertions.js'
import { shareTestServer, startServerForTest } from '#test/support/test-server.js'
import { convertToFullWidth } from '#test/support/text.js'

const server = shareTestServer({ runsWorker: false })

const createEmail = () => `${randomUUID()}@example.com`
const requestCode = email => server.request(null, 'POST', '/auth/code', { body: { email } })
const verifyCode = (email, code) => server.request(null, 'POST', '/auth/verify', { body: { email, code } })

async function receiveCode (email) {
  await requestCode(email)
  return server.mailbox.getSignInCode(email)
}

async function failAttempts (email, count) {
  for (let index = 0; index < count; index++) await verifyCode(email, 'wrong')
}

test('mails a six-digit code in the subject, the text and the HTML', async () => {
  const email = createEmail()

  const response = await requestCode(email)

  assert.equal(response.status, 204)
  const { subject, text, html } = server.mailbox.messages.at(-1)
  const [code] = subject.match(/^\d{6}\b/)
  assert.ok(text.includes(code) && html.includes(code))
})

test('exchanges the code for a session of a new host', async () => {
  const email = createEmail()

  const { body } = await verifyCode(email, await receiveCode(email))

  const account = await server.request({ token: body.token }, 'GET', '/me')
  assert.deepEqual(account.body, body.host)
  assert.equal(body.host.email, email)
})

test('signs in to the same account with the first of two codes and a padded, mixed-case address', async () => {
  const host = await server.createHost({ email: 'ana@example.com' })
  const firstCode = await receiveCode('ana@example.com')
  await receiveCode('ana@example.com')

  const response = await verifyCode(' Ana@Example.COM ', firstCode)

  assert.equal(response.body.host.id, host.id)
})

test('signs in to the same account with an address in full-width characters', async () => {
  const host = await server.createHost()

  const response = await verifyCode(convertToFullWidth(host.email), await receiveCode(host.email))

  assert.equal(response.body.host.id, host.id)
})

const CODE_FORMATS = {
  spaces: code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  'a hyphen': code => `${code.slice(0, 3)}-${code.slice(3)}`,
  'direction marks': code => `\u200e${code}\u200e`,
  'full-width digits': convertToFullWidth
}
for (const [description, formatCode] of Object.entries(CODE_FORMATS)) {
  test(`accepts a code with ${description}`, async () => {
    const email = createEmail()

    const response = await verifyCode(email, formatCode(await receiveCode(email)))

    assert.equal(response.status, 200)
  })
}

test("returns 401 invalid_code for another address's code", async () => {
  const email = createEmail()
  await requestCode(email)

  assertError(await verifyCode(email, await receiveCode(createEmail())), 401, 'invalid_code')
})

test('accepts a code one millisecond before its 10 minutes end', async () => {
  const email = createEmail()
  server.clock.freeze()
  const code = await receiveCode(email)
  server.clock.advance(10 * MINUTE_MS - 1)

  assert.equal((await verifyCode(email, code)).status, 200)
})

test('returns 401 invalid_code after 10 minutes', async () => {
  const email = createEmail()
  server.clock.freeze()
  const code = await receiveCode(email)
  server.clock.advance(10 * MINUTE_MS)

  assertError(await verifyCode(email, code), 401, 'invalid_code')
})

test('accepts the code on the fifth attempt', async () => {
  const email = createEmail()
  const code = await receiveCode(email)
  await failAttempts(email, 4)

  assert.equal((await verifyCode(email, code)).status, 200)
})

test('counts five wrong attempts against every open code', async () => {
  const email = createEmail()
  const codes = [await receiveCode(email), await receiveCode(email)]
  await failAttempts(email, 5)

  const responses = await Promise.all(codes.map(code => verifyCode(email, code)))

  assert.deepEqual(countOutcomes(responses), { '401 invalid_code': 2 })
})

test('consumes every open code at a sign-in', async () => {
  const email = createEmail()
  const [firstCode, secondCode] = [await receiveCode(email), await receiveCode(email)]
  await verifyCode(email, firstCode)

  assertError(await verifyCode(email, secondCode), 401, 'invalid_code')
})

test('creates one session for ten simultaneous uses of a code', async () => {
  const email = createEmail()
  const code = await receiveCode(email)

  const responses = await Promise.all(Array.from({ length: 10 }, () => verifyCode(email, code)))

  assert.deepEqual(countOutcomes(responses), { 200: 1, '401 invalid_code': 9 })
})

test('stores neither codes nor session tokens in the clear', async () => {
  const email = createEmail()
  const { token } = await server.createHost({ email })
  const code = await receiveCode(email)

  const { rows } = await server.database.query(
    'SELECT code_hash AS hash FROM sign_in_codes UNION ALL SELECT token_hash FROM sessions')

  assert.ok(rows.every(({ hash }) => /^[0-9a-f]{64}$/.test(hash) && hash !== code && hash !== token))
})

const INVALID_EMAILS = [
  '', 'ana', 'ana@example', '.ana@example.com', 'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com'
]
for (const email of INVALID_EMAILS) {
  test(`returns 400 for the address ${JSON.stringify(email)}`, async () => {
    assertError(await requestCode(email), 400, 'validation_failed')
  })
}

test('returns 429 with Retry-After for the eleventh code of an address', async () => {
  const email = createEmail()
  const allowed = await Promise.all(Array.from({ length: 10 }, () => requestCode(email)))

  const response = await requestCode(email)

  assert.deepEqual(countOutcomes(allowed), { 204: 10 })
  assertError(response, 429, 'rate_limited')
  assert.ok(Number(response.headers.get('Retry-After')) > 0)
})

test('returns 503 during an SMTP outage, and does not count those requests afterwards', async t => {
  const isolatedServer = await startServerForTest(t, { runsWorker: false })
  const sendRequest = () =>
    isolatedServer.request(null, 'POST', '/auth/code', { body: { email: 'ana@example.com' } })
  isolatedServer.mailbox.setAvailable(false)
  const failures = await Promise.all(Array.from({ length: 10 }, sendRequest))
  isolatedServer.mailbox.setAvailable(true)

  const response = await sendRequest()

  assert.deepEqual(countOutcomes(failures), { '503 mail_unavailable': 10 })
  assert.equal(response.status, 204)
})

test('ends only the session that signs out', async () => {
  const phone = await server.createHost()
  const tablet = await server.createHost({ email: phone.email })

  await server.request(phone, 'DELETE', '/auth/session')

  assertError(await server.request(phone, 'GET', '/me'), 401, 'unauthorized')
  assert.equal((await server.request(tablet, 'GET', '/me')).status, 200)
})

test('returns 401 before it validates the body', async () => {
  assertError(await server.request(null, 'POST', '/events', { body: {} }), 401, 'unauthorized')
})
