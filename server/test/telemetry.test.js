import assert from 'node:assert/strict'
import { beforeEach, test } from 'node:test'

import { DAY_MS } from '#src/clock.js'
import { createRedactor } from '#src/telemetry/redaction.js'
import { createDevice } from '#test/support/fixtures.js'
import { shareTestServer, startServerForTest } from '#test/support/test-server.js'

const SHOT = { name: 'shot_taken' }
const server = shareTestServer({ runsWorker: false })

beforeEach(() => server.database.query('DELETE FROM telemetry_records'))

function submitRecords (records, { caller = null, target = server } = {}) {
  return target.request(caller, 'POST', '/telemetry', { body: { source: 'web', records } })
}

async function listRows (target = server) {
  const { rows } =
    await target.database.query('SELECT name, message, record_count FROM telemetry_records ORDER BY 1, 2')
  return rows
}

test('counts identical records of one day in one row', async () => {
  await submitRecords([SHOT, SHOT])
  await submitRecords([SHOT])
  assert.deepEqual(await listRows(), [{ name: 'shot_taken', message: '', record_count: 3 }])
})

const INVALID_BATCHES = {
  'an unknown name': [{ name: 'page_viewed' }],
  'an unknown field': [{ ...SHOT, guest_name: 'Ana' }],
  '21 records': Array(21).fill(SHOT),
  'a message of 501 characters': [{ name: 'uncaught_error', message: 'x'.repeat(501) }]
}

for (const [description, records] of Object.entries(INVALID_BATCHES)) {
  test(`returns 400 for ${description}`, async () => {
    assert.equal((await submitRecords(records)).status, 400)
  })
}

test('accepts 300 guests behind one IP address at once', async () => {
  const responses = await Promise.all(
    Array.from({ length: 300 }, () => submitRecords([SHOT], { caller: createDevice() })))
  assert.deepEqual([...new Set(responses.map(response => response.status))], [204])
})

test('returns 429 for the 31st batch of one device in a minute', async () => {
  const caller = createDevice()
  const responses = await Promise.all(Array.from({ length: 31 }, () => submitRecords([SHOT], { caller })))
  assert.equal(responses.filter(response => response.status === 429).length, 1)
})

test('counts errors without their text past 500 an hour', async t => {
  const target = await startServerForTest(t, { runsWorker: false })
  const records = Array(20).fill({ name: 'uncaught_error', message: 'failed' })

  await Promise.all(Array.from({ length: 26 }, () => submitRecords(records, { target })))

  assert.deepEqual(
    (await listRows(target)).map(row => [row.message, row.record_count]), [['', 20], ['failed', 500]])
})

test('redacts the names of the sender\'s event and its guests', async () => {
  const event = await server.createEvent({ name: 'Maya & Theo (2031)' })
  const caller = await server.joinGuest(event, { displayName: 'Søren' })
  await server.joinGuest(event, { displayName: '佐藤' })

  await submitRecords([{ name: 'uncaught_error', message: 'SØREN, 佐藤 at Maya & Theo (2031)' }], { caller })

  assert.equal((await listRows())[0].message, '[redacted], [redacted] at [redacted]')
})

test('stores a message with a NUL character', async () => {
  await submitRecords([{ name: 'uncaught_error', message: 'a\0b' }])
  assert.equal((await listRows())[0].message, 'a b')
})

for (const [ageDays, expectedRowCount] of [[29, 1], [30, 0]]) {
  test(`has ${expectedRowCount} rows after ${ageDays} days`, async () => {
    server.clock.freeze()
    await submitRecords([SHOT])

    server.clock.advance(ageDays * DAY_MS)
    await server.worker.runOnce()

    assert.equal((await listRows()).length, expectedRowCount)
  })
}

const REDACTIONS = [
  ['an email address', 'no host ana@example.com', 'no host [redacted]'],
  ['a join link', 'at https://u.test/j/kqwmxdabcr', 'at https://u.test/j/[redacted]'],
  ['a join code', 'code 7KQ2MXD94R or 7kq2mxd94r', 'code [redacted] or [redacted]'],
  ['a recovery token', 'open #recover=abc', 'open [redacted]'],
  ['a session token', 'Bearer 3q2-7wEjRWeJq83v_RI0VniQq83vASNFZ4mrze8BI0U', 'Bearer [redacted]'],
  ['an id', 'GET /photos/0b9f6c1e-52a4-4d0c-9d55-7b1a3f0e2c11', 'GET /photos/[redacted]'],
  ['an image', 'load data:image/jpeg;base64,/9j/4AAQ failed', 'load [redacted] failed'],
  ['a quoted value', 'Unexpected token in "Ana Lee" and \'Bo\'', 'Unexpected token in [redacted] and [redacted]']
]

for (const [description, text, expected] of REDACTIONS) {
  test(`redacts ${description}`, () => {
    assert.equal(createRedactor([])(text), expected)
  })
}

test('keeps what locates a fault', () => {
  const stack = [
    'TypeError: Cannot read properties of undefined (reading \'width\')',
    '    at dispatchDiscreteEventHandler (https://u.test/assets/index-B2x9_aQe.js:1:2345)',
    'renderPhoto@index.android.bundle:1:987654'
  ].join('\n')
  assert.equal(createRedactor([])(stack), stack)
})
