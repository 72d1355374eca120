import { HOUR_MS } from '#shared/time-format.js'
import { pressButton } from '#test/e2e/support/app-driver.js'
import { openEventInApp, setCameraAccessError, takeShotInApp } from '#test/e2e/support/app-guest-driver.js'
import { submitJoinForm, waitForHeading, waitForShutter } from '#test/e2e/support/guest-driver.js'

import {
  abortRequest, ignoreRequest, LONG_EVENT_NAME, withButtonPresses
} from './support/app-scenarios.js'
import { withLargeText } from './support/large-text.js'

const RULES = {
  name: 'Picos weekend',
  shots_per_guest: 24,
  default_look: 'retro',
  reveal_mode: 'delayed',
  reveal_delay_hours: 10
}
const INSTANT_RULES = { reveal_mode: 'instant', reveal_delay_hours: 0 }
const SMALL_PHONE = { contextOptions: { viewport: { width: 320, height: 568 } }, insets: '0' }

async function resolveOnHeading (page, name) {
  await waitForHeading(page, name)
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
  await opened.page.route(/\/invitations\/|\/photos\?/, abortRequest)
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

async function openListWithPastEvent (environment) {
  const page = await openAlbum(environment)
  await pressButton(page, 'Back')
  return resolveOnHeading(page, 'Your rolls')
}

async function openAlbumWithRefusedShots (environment) {
  const { page } = await shootOffline(environment)
  environment.server.clock.advance(20 * HOUR_MS)
  await page.unrouteAll()
  return resolveOnHeading(page, 'Not in the album')
}

// `handler` answers the requests for everyone's photos.
async function openAlbumWithRoute (environment, handler) {
  const { page, event } = await openAsGuest(environment, { prepare: environment.server.endEvent })
  await page.route(url => url.pathname.endsWith('/photos') && !url.searchParams.has('guest_id'), handler)
  await environment.server.revealEvent(event)
  await page.getByRole('tab', { name: 'Everyone' }).waitFor()
  return page
}

// Runs in the page.
function refuseDeviceToken () {
  const { setItem } = window.Storage.prototype
  window.Storage.prototype.setItem = function (key, value) {
    if (key === 'device-token') throw new Error('The storage quota is exceeded')
    setItem.call(this, key, value)
  }
}

async function openOtherGuestsPhoto (environment) {
  const page = await openAlbum(environment)
  await page.getByRole('button', { name: /Arjun/ }).first().click()
  return page
}

export const scenarios = {
  async 'code' ({ openApp }) {
    return resolveOnHeading(await openApp({ path: '/join' }), 'Got an invitation?')
  },

  async 'code-invalid' ({ openApp }) {
    const page = await openApp({ path: '/join' })
    await page.getByLabel('Code or link').fill('7KQ2MX')
    await pressButton(page, 'Find my event')
    return page
  },

  async 'loading' ({ openApp }) {
    const page = await openApp({ path: '/join' })
    await page.route(/\/invitations\//, ignoreRequest)
    await page.getByLabel('Code or link').fill('7KQ2MXD94R')
    await pressButton(page, 'Find my event')
    return page
  },

  async 'unreachable' ({ openApp }) {
    const page = await openApp({ path: '/join' })
    await page.route(/\/invitations\//, abortRequest)
    await page.getByLabel('Code or link').fill('7KQ2MXD94R')
    await pressButton(page, 'Find my event')
    return resolveOnHeading(page, 'We can’t reach Unspool')
  },

  async 'not-found' ({ openApp }) {
    return resolveOnHeading(await openApp({ path: '/j/7KQ2MXD94R' }), 'We can’t find this event')
  },

  async 'storage-failed' ({ server, openApp }) {
    const event = await server.createEvent(RULES)
    const page = await openApp({ path: `/j/${event.join_code}`, initScript: refuseDeviceToken })
    return resolveOnHeading(page, 'We can’t keep your roll')
  },

  'join-recovery-hint': withButtonPresses(openInvitation, 'Already have a roll?'),

  async 'join' (environment) {
    const page = await openInvitation(environment)
    await page.getByLabel('Your name').fill('Zoë')
    return page
  },

  async 'join-long-name-host-only' (environment) {
    const rules = { name: LONG_EVENT_NAME, visibility: 'host_only', allowed_looks: ['retro', 'bw'] }
    const page = await openInvitation(environment, rules)
    await pressButton(page, 'Pick up the camera')
    return page
  },

  async 'join-camera-denied' (environment) {
    const page = await openInvitation(environment)
    await page.getByLabel('Your name').waitFor()
    await setCameraAccessError(page, 'camera_denied')
    await submitJoinForm(page, 'Zoë')
    return resolveOnHeading(page, 'We can’t reach your camera')
  },

  async 'not-started' (environment) {
    const page = await openInvitation(environment, { name: 'Sam turns thirty', state: 'draft' })
    return resolveOnHeading(page, 'Starts at')
  },

  async 'full' (environment) {
    const prepare = event => Promise.all(Array.from({ length: 5 }, () => environment.server.joinGuest(event)))
    return resolveOnHeading(await openInvitation(environment, { prepare }), 'This event is full')
  },

  async 'ended' (environment) {
    const page = await openInvitation(environment, { prepare: environment.server.endEvent })
    return resolveOnHeading(page, 'This event has ended')
  },

  async 'recovery-expired' ({ server, openApp }) {
    const event = await server.createEvent(RULES)
    const page = await openApp({ path: `/j/${event.join_code}#recover=${'a'.repeat(43)}` })
    return resolveOnHeading(page, 'We couldn’t fetch your roll')
  },

  async 'camera' (environment) {
    return (await openCamera(environment, { shotCount: 15 })).page
  },

  async 'camera-small-phone' (environment) {
    const options = { name: LONG_EVENT_NAME, shotCount: 0, appOptions: SMALL_PHONE }
    return (await openCamera(environment, options)).page
  },

  async 'camera-offline' (environment) {
    return (await shootOffline(environment)).page
  },

  async 'camera-selfie-look-removed' (environment) {
    const { page, event } = await openCamera(environment)
    await pressButton(page, 'Switch camera')
    await page.getByRole('switch', { name: 'Flash' }).click()
    await environment.server.updateEvent(event, { allowed_looks: ['normal', 'bw'], default_look: 'bw' })
    await page.getByText('The host took RETRO away').waitFor()
    await waitForShutter(page)
    return page
  },

  async 'camera-roll-finished' (environment) {
    const { page } = await openAsGuest(environment, { shotCount: 24 })
    return resolveOnHeading(page, 'Your roll is finished')
  },

  async 'camera-stopped' (environment) {
    const { page } = await openCamera(environment)
    await page.evaluate(() => globalThis.previewServices.camera.failViewfinder())
    return resolveOnHeading(page, 'The camera stopped')
  },

  async 'roll-offline' (environment) {
    const { page } = await shootOffline(environment)
    await pressButton(page, 'My roll')
    return page
  },

  async 'roll-empty' (environment) {
    const { page } = await openCamera(environment, { shotCount: 0 })
    await pressButton(page, 'My roll')
    return page
  },

  async 'roll-ended' (environment) {
    const { page } = await openAsGuest(environment, { prepare: environment.server.endEvent })
    return resolveOnHeading(page, 'My roll')
  },

  async 'roll-recovery-link' (environment) {
    const { page } = await openCamera(environment)
    await pressButton(page, 'My roll')
    await pressButton(page, 'Open my roll elsewhere')
    await page.getByRole('img', { name: 'QR code for your roll' }).waitFor()
    return page
  },

  album: environment => openAlbum(environment),

  'album-long-name': environment => openAlbum(environment, { name: LONG_EVENT_NAME }),

  async 'album-instant-empty' (environment) {
    const { page } = await openCamera(environment, { ...INSTANT_RULES, shotCount: 0 })
    await pressButton(page, 'Album')
    return resolveOnHeading(page, 'No photos here')
  },

  'album-refused-shots': openAlbumWithRefusedShots,

  'album-loading': environment => openAlbumWithRoute(environment, ignoreRequest),

  'album-error': environment => openAlbumWithRoute(environment, abortRequest),

  viewer: openOtherGuestsPhoto,

  'viewer-report': withButtonPresses(openOtherGuestsPhoto, 'Report'),

  async 'private' (environment) {
    const prepare = environment.server.revealEvent
    const { page } = await openAsGuest(environment, { visibility: 'host_only', prepare })
    return resolveOnHeading(page, 'The host is keeping this album private')
  },

  async 'removed' (environment) {
    const { page, event, guest } = await openCamera(environment)
    await environment.server.removeGuest(event, guest)
    return resolveOnHeading(page, 'The host removed you')
  },

  async 'joined-events' (environment) {
    const { page } = await openCamera(environment)
    await pressButton(page, 'Back')
    return resolveOnHeading(page, 'Your rolls')
  },

  'joined-events-past': openListWithPastEvent,
  'joined-events-remove': withButtonPresses(openListWithPastEvent, 'Remove Picos weekend'),
  'joined-events-remove-refused': withButtonPresses(openAlbumWithRefusedShots, 'Back', 'Remove Picos weekend')
}

for (const name of [
  'join', 'join-camera-denied', 'not-started', 'camera', 'camera-roll-finished', 'roll-offline',
  'album-refused-shots', 'viewer', 'joined-events-past'
]) {
  scenarios[`large-text-${name}`] = withLargeText(scenarios[name])
}
