import { createFakeClock } from './fake-clock.js'
import { createFakeDevice } from './fake-device.js'
import { createFakeNetwork } from './fake-network.js'
import { createFakeServer } from './fake-server.js'

export const START_TIME = '2027-06-19T18:00:00.000Z'
export const SHUTTER_INTERVAL_MS = 400

export const createCapture = image => async () => ({ image, tile: `tile of ${image}`, isSelfie: false })

// A started session. By default the guest has joined a live event with a roll of 16, which ends at
// 04:00 and is revealed at 06:00.
export async function createGuestFixture ({ event, isJoined = true, clockErrorMs, outcome } = {}) {
  const clock = createFakeClock(START_TIME)
  const server = createFakeServer({ clock, event, isJoined })
  const network = createFakeNetwork({ server, clock })
  const device = createFakeDevice({ network, clock, clockErrorMs })
  if (outcome) network.setOutcome(outcome)
  let tab = device.openTab()
  let imageCount = 0
  await clock.advance()

  return {
    clock,
    server,
    network,
    device,
    session: tab.session,
    // Follows reloads, unlike `session`.
    getSnapshot: () => tab.session.getSnapshot(),
    getUploadedImages: () => server.uploads.map(upload => upload.image),

    // The images are 'image-1', 'image-2' and so on.
    async takeShots (count) {
      for (let index = 0; index < count; index++) {
        await tab.session.takeShot(createCapture(`image-${++imageCount}`))
        await clock.advance(SHUTTER_INTERVAL_MS)
      }
    },

    async reload () {
      tab.close()
      tab = device.openTab()
      await clock.advance()
      return tab.session
    },

    async reconnect () {
      network.setOutcome('delivered')
      tab.session.wake()
      await clock.advance()
    },

    async announceChange () {
      server.sendStreamEvent('invalidate')
      await clock.advance()
    }
  }
}
