import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { MINUTE_MS } from '#shared/time-format.js'
import { SHUTTER_INTERVAL_MS, createCapture, createGuestFixture } from './support/guest-fixture.js'

const SEED = 20270619
const SHOTS_PER_GUEST = 16

const outcomeArbitrary = fc.constantFrom(
  'delivered', 'dropped', 'responseLost', 'responseDelayed', 'unanswered', 'captivePortal', 'serverError'
)
const tabIndex = fc.nat(1)
const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('shoot'), tabIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('shootInBothTabs') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('reload'), tabIndex }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('crash'), tabIndex, microtaskCount: fc.nat(80) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('wake'), tabIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('invalidate') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(60_000) }) }
)

async function runScenario (steps, outcomes) {
  const fixture = await createGuestFixture({ event: { shots_per_guest: SHOTS_PER_GUEST } })
  const { clock, server, network, device } = fixture
  fixture.session.stop()
  network.getOutcome = () => outcomes[network.requests.length % outcomes.length]
  const tabs = [device.openTab(), device.openTab()]
  const confirmedImages = []
  let pressCount = 0

  async function pressShutter (index) {
    const image = `image-${++pressCount}`
    try {
      if (await tabs[index].session.takeShot(createCapture(image))) confirmedImages.push(image)
    } catch (error) {
      assert.equal(error.code, 'roll_finished')
    }
  }

  function reloadTab (index) {
    tabs[index].close()
    tabs[index] = device.openTab()
  }

  const actions = {
    shoot: step => pressShutter(step.tabIndex),
    shootInBothTabs: () => Promise.all([pressShutter(0), pressShutter(1)]),
    reload: step => reloadTab(step.tabIndex),
    wake (step) { tabs[step.tabIndex].session.wake() },
    invalidate: () => server.sendStreamEvent('invalidate'),
    wait: step => clock.advance(step.durationMs),
    // Closes the tab at an arbitrary point between a press of the shutter and the upload's end.
    async crash (step) {
      pressShutter(step.tabIndex)
      for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve()
      reloadTab(step.tabIndex)
    }
  }

  await clock.advance()
  for (const step of steps) {
    await actions[step.type](step)
    await clock.advance(SHUTTER_INTERVAL_MS)
    const storedCount = device.storage.shots.size
    assert.ok(storedCount <= SHOTS_PER_GUEST, `${storedCount} shots were taken`)
    assert.equal(tabs[step.tabIndex ?? 0].session.getSnapshot().shotsLeft, SHOTS_PER_GUEST - storedCount)
  }

  network.setOutcome('delivered')
  await clock.advance(15 * MINUTE_MS)
  return { ...fixture, tabs, confirmedImages }
}

test('stores every shot exactly once through drops, lost responses, reloads and two tabs', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 60, size: 'max' }),
    fc.array(outcomeArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
    async (steps, outcomes) => {
      const { device, tabs, confirmedImages, getUploadedImages } = await runScenario(steps, outcomes)

      const uploadedImages = getUploadedImages()
      assert.equal(new Set(uploadedImages).size, uploadedImages.length)
      assert.equal(uploadedImages.length, device.storage.shots.size)
      assert.deepEqual(confirmedImages.filter(image => !uploadedImages.includes(image)), [])
      for (const { session } of tabs) assert.equal(session.getSnapshot().sentCount, uploadedImages.length)
    }
  )

  await fc.assert(property, { seed: SEED, numRuns: 150 })
})
