import {
  getShutter, openRoll, takeShot, takeShots, waitForAllSent, waitForHeading, waitForPendingCount,
  waitForSharpAlbum, waitForShutter
} from '../e2e/support/guest-driver.js'
import {
  LANDSCAPE, LONG_EVENT_NAME, openLiveEvent, passEndOffline, reconnectTooLate, removeCameraApi,
  USER_AGENTS
} from '../e2e/support/guest-scenes.js'

const RULES = {
  name: 'Picos weekend',
  shots_per_guest: 24,
  default_look: 'retro',
  reveal_mode: 'delayed',
  reveal_delay_hours: 10
}

async function openCamera (environment, options) {
  const scene = await openLiveEvent(environment, { rules: RULES, photoCount: 5, ...options })
  await waitForShutter(scene.page)
  return scene
}

async function openFinishedRoll (environment, contextOptions) {
  const rules = { ...RULES, shots_per_guest: 16 }
  const { page } = await openLiveEvent(environment, { rules, photoCount: 16, contextOptions })
  await waitForHeading(page, 'Your roll is finished')
  return page
}

async function takeOfflineShots (environment, rules = RULES) {
  const scene = await openCamera(environment, { rules, photoCount: 0 })
  await takeShot(scene.page)
  await waitForAllSent(scene.page)
  await scene.page.context().setOffline(true)
  await takeShots(scene.page, 2)
  await waitForPendingCount(scene.page, 2)
  return scene
}

async function openMyRoll (environment, options) {
  const scene = await openCamera(environment, options)
  await openRoll(scene.page)
  await waitForHeading(scene.page, 'My roll')
  return scene
}

function ignoreCameraPrompt () {
  if (window.isSecureContext) navigator.mediaDevices.getUserMedia = () => new Promise(() => {})
}

function rejectStorageWrites () {
  window.IDBObjectStore.prototype.put = () => { throw new DOMException('', 'QuotaExceededError') }
}

export const scenarios = {
  camera: async environment => (await openCamera(environment)).page,

  'camera-tall': async environment =>
    (await openCamera(environment, { contextOptions: { viewport: { width: 390, height: 780 } } })).page,

  'camera-long-name': async environment =>
    (await openCamera(environment, { rules: { ...RULES, name: LONG_EVENT_NAME, shots_per_guest: 32 } })).page,

  async 'camera-landscape' (environment) {
    const cameraSize = { width: 1024, height: 768 }
    return (await openCamera(environment, { contextOptions: LANDSCAPE, cameraSize })).page
  },

  async 'camera-starting' (environment) {
    const { page } = await openLiveEvent(environment, { rules: RULES, initScript: ignoreCameraPrompt })
    await page.getByText('Starting the camera').waitFor()
    return page
  },

  async 'camera-selfie-flash' (environment) {
    const { page } = await openCamera(environment, { cameraPhoto: 'portrait' })
    await page.getByRole('button', { name: 'Switch camera' }).click()
    await page.getByRole('button', { name: 'Flash' }).click()
    await waitForShutter(page)
    return page
  },

  'camera-offline': async environment => (await takeOfflineShots(environment)).page,

  async 'camera-look-removed' (environment) {
    const { event, page } = await openCamera(environment)
    await environment.server.updateEvent(event, { allowed_looks: ['normal', 'bw'], default_look: 'bw' })
    await page.getByText('The host took RETRO away').waitFor()
    return page
  },

  async 'camera-storage-full' (environment) {
    const { page } = await openCamera(environment, { initScript: rejectStorageWrites })
    await page.context().setOffline(true)
    await takeShot(page)
    await page.getByText('out of space').waitFor()
    return page
  },

  async 'camera-shot-failed' (environment) {
    const initScript = () => { window.HTMLCanvasElement.prototype.toBlob = callback => callback(null) }
    const { page } = await openCamera(environment, { initScript })
    await getShutter(page).click()
    await page.getByText('no shot was used').waitFor()
    return page
  },

  async 'camera-no-graphics' (environment) {
    const initScript = () => { window.HTMLCanvasElement.prototype.getContext = () => null }
    const { page } = await openLiveEvent(environment, { initScript })
    await waitForHeading(page, 'The viewfinder won’t start')
    return page
  },

  async 'camera-in-app-after-joining' (environment) {
    const contextOptions = { userAgent: USER_AGENTS.instagram }
    const { page } = await openLiveEvent(environment, { initScript: removeCameraApi, contextOptions })
    await page.getByRole('button', { name: 'Copy link' }).waitFor()
    return page
  },

  'camera-finished': environment => openFinishedRoll(environment),

  'camera-finished-landscape': environment => openFinishedRoll(environment, LANDSCAPE),

  async 'roll-offline' (environment) {
    const { page } = await takeOfflineShots(environment)
    await openRoll(page)
    await waitForHeading(page, 'My roll')
    return page
  },

  'roll-empty-host-only': async environment =>
    (await openMyRoll(environment, { rules: { visibility: 'host_only' }, photoCount: 0 })).page,

  'roll-landscape': async environment => (await openMyRoll(environment, { contextOptions: LANDSCAPE })).page,

  async 'roll-ended' (environment) {
    const { event, page } = await openMyRoll(environment)
    await environment.server.endEvent(event)
    await page.getByText('Your film is at the lab').waitFor()
    return page
  },

  async 'roll-reveal-overdue' (environment) {
    const { event, page } = await takeOfflineShots(environment, { reveal_mode: 'at_end' })
    await passEndOffline({ event, page })
    return page
  },

  async 'album-refused' (environment) {
    const { event, page } = await takeOfflineShots(environment, { reveal_mode: 'at_end' })
    await reconnectTooLate(environment.server, { event, page })
    await page.getByText('2 of your shots').waitFor()
    await waitForSharpAlbum(page)
    return page
  },

  async 'roll-refused' (environment) {
    const { event, page } = await takeOfflineShots(environment)
    await reconnectTooLate(environment.server, { event, page })
    await page.getByText('It reached us after the event closed.').nth(1).waitFor()
    return page
  },

  async 'roll-switch-browser' (environment) {
    const { page } = await openMyRoll(environment)
    await page.getByRole('button', { name: 'Switch browser' }).click()
    await page.getByRole('button', { name: 'Copy link' }).waitFor()
    return page
  },

  async 'private-album-refused' (environment) {
    const { event, page } = await openCamera(environment, { rules: { visibility: 'host_only' } })
    await page.context().setOffline(true)
    await takeShot(page)
    await reconnectTooLate(environment.server, { event, page })
    await page.getByRole('button', { name: 'Save' }).waitFor()
    return page
  }
}
