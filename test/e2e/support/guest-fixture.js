import { createEnvironment } from './environment.js'
import { takeShot, waitForAllSent, waitForShutter } from './guest-driver.js'
import { createGuestWithPhotos } from './guest-scenes.js'
import { startNetworkProxy } from './network-proxy.js'
import { installScriptedCamera } from './scripted-camera.js'

// Software WebGL draws every frame, so a small feed keeps the tests quick.
const CAMERA_SIZE = { width: 240, height: 320 }

// A joined guest's page on the camera, loaded through a proxy that can break the network.
export async function openGuestCamera (testContext, { rules, photoCount = 0, ...pageOptions } = {}) {
  const { server, openGuestPage } = await createEnvironment(testContext)
  const proxy = await startNetworkProxy(testContext, server.url)
  const { event, guest } = await createGuestWithPhotos(server, { rules, photoCount })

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

// Returns the JPEG that the server stored for one new shot.
export async function takeAndRevealShot ({ page, revealOriginals }) {
  await takeShot(page)
  await waitForAllSent(page)
  const [photo] = await revealOriginals()
  return photo
}

export function openScriptedCamera (testContext, options) {
  return openGuestCamera(testContext, { initScript: installScriptedCamera, ...options })
}

export async function waitForCameraRestart (page) {
  await page.waitForFunction(() => window.scriptedCamera.tracks.length >= 2)
  await waitForShutter(page)
}
