import { HOUR_MS } from '#shared/time-format.js'
import {
  joinInApp, openEventInApp, setCameraAccessError, takeShotInApp, waitForShutter
} from '#test/e2e/support/app-guest-driver.js'

import { withLargeText } from './support/large-text.js'

const RULES = {
  name: 'Picos weekend',
  shots_per_guest: 24,
  default_look: 'retro',
  reveal_mode: 'delayed',
  reveal_delay_hours: 10
}
const INSTANT_RULES = { reveal_mode: 'instant', reveal_delay_hours: 0 }
const LONG_NAME = 'Noël & Žofia Featherstonehaugh’s very long wedding weekend 🥂'
const SMALL_PHONE = { contextOptions: { viewport: { width: 320, height: 568 } }, insets: '0' }

const click = (page, name) => page.getByRole('button', { name, exact: true }).click()

async function waitForHeading (page, name) {
  await page.getByRole('heading', { name }).waitFor()
  return page
}

async function openInvitation ({ server, openApp }, { prepare, ...rules } = {}) {
  const event = await server.createEvent({ ...RULES, ...rules })
  await prepare?.(event)
  return openEventInApp({ openApp, event })
}

async function openAsGuest ({ server, openApp }, { shotCount = 7, prepare, appOptions, ...rules } = {}) {
  const event = await server.createEvent({ ...RULES, ...rules })
  const guest = await server.joinGuest(event, { displayName: 'Zoë' })
  await server.addPhotos(guest, shotCount)
  await prepare?.(event, guest)
  return { page: await openEventInApp({ openApp, event, guest, ...appOptions }), event, guest }
}

async function openCamera (environment, options) {
  const opened = await openAsGuest(environment, options)
  await waitForShutter(opened.page)
  return opened
}

async function shootOffline (environment) {
  const opened = await openCamera(environment, { shotCount: 5 })
  await opened.page.getByText('All sent').waitFor()
  await opened.page.route(/\/invitations\/|\/photos\?/, route => route.abort())
  await takeShotInApp(opened.page, { expectedShotsLeft: 18 })
  await takeShotInApp(opened.page, { expectedShotsLeft: 17 })
  return opened
}

async function openAlbum (environment, options) {
  const { server } = environment
  async function prepare (event) {
    await server.addPhotos(await server.joinGuest(event, { displayName: 'Arjun' }), 11)
    await server.revealEvent(event)
  }
  const { page } = await openAsGuest(environment, { shotCount: 4, prepare, ...options })
  await page.getByRole('tab', { name: 'Everyone 15' }).waitFor()
  return page
}

async function openOtherGuestsPhoto (environment) {
  const page = await openAlbum(environment)
  await page.getByRole('button', { name: /Arjun/ }).first().click()
  return page
}

const baseScenarios = {
  async 'code' ({ openApp }) {
    return waitForHeading(await openApp({ path: '/join' }), 'Got an invitation?')
  },

  async 'code-invalid' ({ openApp }) {
    const page = await openApp({ path: '/join' })
    await page.getByLabel('Code or link').fill('7KQ2MX')
    await click(page, 'Find my event')
    return page
  },

  async 'loading' ({ openApp }) {
    const page = await openApp({ path: '/join' })
    await page.route(/\/invitations\//, () => {})
    await page.getByLabel('Code or link').fill('7KQ2MXD94R')
    await click(page, 'Find my event')
    return page
  },

  async 'unreachable' ({ openApp }) {
    const page = await openApp({ path: '/join' })
    await page.route(/\/invitations\//, route => route.abort())
    await page.getByLabel('Code or link').fill('7KQ2MXD94R')
    await click(page, 'Find my event')
    return waitForHeading(page, 'No connection')
  },

  async 'not-found' ({ openApp }) {
    return waitForHeading(await openApp({ path: '/j/7KQ2MXD94R' }), 'We can’t find that event')
  },

  async 'join' (environment) {
    const page = await openInvitation(environment)
    await page.getByLabel('Your name').fill('Zoë')
    return page
  },

  async 'join-long-name-host-only' (environment) {
    const rules = { name: LONG_NAME, visibility: 'host_only', allowed_looks: ['retro', 'bw'] }
    const page = await openInvitation(environment, rules)
    await click(page, 'Pick up the camera')
    return page
  },

  async 'join-camera-denied' (environment) {
    const page = await openInvitation(environment)
    await page.getByLabel('Your name').waitFor()
    await setCameraAccessError(page, 'camera_denied')
    await joinInApp(page, 'Zoë')
    return waitForHeading(page, 'We can’t reach your camera')
  },

  async 'not-started' (environment) {
    const page = await openInvitation(environment, { name: 'Sam turns thirty', state: 'draft' })
    return waitForHeading(page, 'Starts at')
  },

  async 'full' (environment) {
    const prepare = event => Promise.all(Array.from({ length: 5 }, () => environment.server.joinGuest(event)))
    return waitForHeading(await openInvitation(environment, { prepare }), 'This event is full')
  },

  async 'ended' (environment) {
    const page = await openInvitation(environment, { prepare: environment.server.endEvent })
    return waitForHeading(page, 'This event has ended')
  },

  async 'recovery-expired' ({ server, openApp }) {
    const event = await server.createEvent(RULES)
    const page = await openApp({ path: `/j/${event.join_code}#recover=${'a'.repeat(43)}` })
    return waitForHeading(page, 'We couldn’t open that roll')
  },

  async 'camera' (environment) {
    return (await openCamera(environment, { shotCount: 15 })).page
  },

  async 'camera-small-phone' (environment) {
    return (await openCamera(environment, { name: LONG_NAME, shotCount: 0, appOptions: SMALL_PHONE })).page
  },

  async 'camera-offline' (environment) {
    return (await shootOffline(environment)).page
  },

  async 'camera-selfie-look-removed' (environment) {
    const { page, event } = await openCamera(environment)
    await click(page, 'Switch camera')
    await page.getByRole('switch', { name: 'Flash' }).click()
    await environment.server.updateEvent(event, { allowed_looks: ['normal', 'bw'], default_look: 'bw' })
    await page.getByText('The host took RETRO away').waitFor()
    await waitForShutter(page)
    return page
  },

  async 'camera-roll-finished' (environment) {
    const { page } = await openAsGuest(environment, { shotCount: 24 })
    return waitForHeading(page, 'Your roll is finished')
  },

  async 'camera-stopped' (environment) {
    const { page } = await openCamera(environment)
    await page.evaluate(() => globalThis.previewServices.camera.failViewfinder())
    return waitForHeading(page, 'The camera stopped')
  },

  async 'roll-offline' (environment) {
    const { page } = await shootOffline(environment)
    await click(page, 'My roll')
    return page
  },

  async 'roll-empty' (environment) {
    const { page } = await openCamera(environment, { shotCount: 0 })
    await click(page, 'My roll')
    return page
  },

  async 'roll-ended' (environment) {
    const { page } = await openAsGuest(environment, { prepare: environment.server.endEvent })
    return waitForHeading(page, 'My roll')
  },

  async 'roll-recovery-link' (environment) {
    const { page } = await openCamera(environment)
    await click(page, 'My roll')
    await click(page, 'Open my roll elsewhere')
    await page.getByRole('img', { name: 'QR code for your roll' }).waitFor()
    return page
  },

  album: environment => openAlbum(environment),

  'album-long-name': environment => openAlbum(environment, { name: LONG_NAME }),

  async 'album-instant-empty' (environment) {
    const { page } = await openCamera(environment, { ...INSTANT_RULES, shotCount: 0 })
    await click(page, 'Album')
    return waitForHeading(page, 'No photos here')
  },

  async 'album-refused-shots' (environment) {
    const { page } = await shootOffline(environment)
    environment.server.clock.advance(20 * HOUR_MS)
    await page.unrouteAll()
    return waitForHeading(page, 'Not in the album')
  },

  viewer: openOtherGuestsPhoto,

  async 'viewer-report' (environment) {
    const page = await openOtherGuestsPhoto(environment)
    await click(page, 'Report')
    return page
  },

  async 'private' (environment) {
    const prepare = environment.server.revealEvent
    const { page } = await openAsGuest(environment, { visibility: 'host_only', prepare })
    return waitForHeading(page, 'The host is keeping this album private')
  },

  async 'removed' (environment) {
    const { page, event, guest } = await openCamera(environment)
    await environment.server.removeGuest(event, guest)
    return waitForHeading(page, 'The host removed you')
  },

  async 'joined-events' (environment) {
    const { page } = await openCamera(environment)
    await click(page, 'Back')
    return waitForHeading(page, 'Your rolls')
  }
}

const largeTextEntries = ['join', 'camera', 'camera-roll-finished', 'roll-offline', 'album-refused-shots']
  .map(name => [`large-text-${name}`, withLargeText(baseScenarios[name])])

export const scenarios = { ...baseScenarios, ...Object.fromEntries(largeTextEntries) }
