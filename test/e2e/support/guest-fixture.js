import { createEnvironment } from './environment.js'
import { waitForShutter } from './guest-driver.js'
import { startNetworkProxy } from './network-proxy.js'

// Software WebGL draws every frame, so a small feed keeps the tests quick.
const CAMERA_SIZE = { width: 240, height: 320 }

// A joined guest's page on the camera, loaded through a proxy that can break the network.
export async function openGuestCamera (testContext, { eventRules, usedShotCount = 0, ...pageOptions } = {}) {
  const { server, openGuestPage } = await createEnvironment(testContext)
  const proxy = await startNetworkProxy(testContext, server.url)
  const event = await server.createEvent(eventRules)
  const guest = await server.joinGuest(event)
  for (let count = 0; count < usedShotCount; count++) await server.addPhoto(guest, { image: 'cat' })

  const url = `${proxy.url}/j/${event.join_code}`
  const { deviceToken } = guest
  const page = await openGuestPage({ url, deviceToken, cameraSize: CAMERA_SIZE, ...pageOptions })
  await waitForShutter(page)

  return {
    server,
    proxy,
    event,
    guest,
    page,
    getShotsUsed: async () => (await server.getInvitation(event, guest)).guest.shots_used,

    async setOffline (isOffline) {
      proxy.setDown(isOffline)
      await page.context().setOffline(isOffline)
    },

    // Reveals the event, and returns its JPEGs in album order.
    async revealOriginals () {
      await server.revealEvent(event)
      const { photos } = (await server.listPhotos(event.host, event)).body
      const responses = photos.map(photo => server.request(event.host, 'GET', photo.original_url))
      return (await Promise.all(responses)).map(response => response.body)
    }
  }
}
