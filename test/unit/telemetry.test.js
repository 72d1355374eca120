import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createTelemetryReporter } from '#shared/telemetry.js'
import { createFakeClock } from './support/fake-clock.js'

function createReporterFixture () {
  const clock = createFakeClock('2027-06-19T18:00:00Z')
  const batches = []
  const send = async batch => batches.push(batch)
  const telemetry = createTelemetryReporter({ source: 'web', clock, send })
  return { clock, batches, telemetry }
}

test('sends the records of 5 seconds as one batch', async () => {
  const { clock, batches, telemetry } = createReporterFixture()

  telemetry.report('guest_joined')
  telemetry.report('shot_taken')
  await clock.advance(5000)

  assert.deepEqual(batches, [{ source: 'web', records: [{ name: 'guest_joined' }, { name: 'shot_taken' }] }])
})

test('caps a batch at 20 records', async () => {
  const { batches, telemetry } = createReporterFixture()

  for (let count = 0; count < 100; count++) telemetry.reportError('uncaught_error', new Error('loop'))
  await telemetry.flush()

  assert.equal(batches[0].records.length, 20)
})

test('removes join codes and recovery tokens from an error', async () => {
  const { batches, telemetry } = createReporterFixture()

  telemetry.reportError('uncaught_error', new Error('at https://unspool.example/j/7KQ2MXD94R#recover=s3cret'))
  await telemetry.flush()

  assert.doesNotMatch(JSON.stringify(batches), /7KQ2MXD94R|s3cret/)
})

test('resolves when a batch cannot be sent', async () => {
  const send = () => Promise.reject(new Error('offline'))
  const telemetry = createTelemetryReporter({ source: 'app', send })
  telemetry.report('shot_taken')

  await assert.doesNotReject(telemetry.flush())
})
