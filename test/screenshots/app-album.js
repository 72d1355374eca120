import { HOUR_MS } from '#shared/time-format.js'
import { durationsMs } from '#shared/tokens.js'
import { getTiles, openAlbum, scrollGrid, waitForImages } from '#test/e2e/support/album-driver.js'
import { pressButton } from '#test/e2e/support/app-driver.js'

import {
  abortRequest, ignoreRequest, LONG_EVENT_NAME, reloadWithRoute, withButtonPresses, withSteps
} from './support/app-scenarios.js'
import { withLargeText } from './support/large-text.js'

const LONG_GUEST_NAME = 'Wolfeschlegelsteinhausenberger'
const GUEST_NAMES = ['Zoë', 'Arjun', 'Uncle Rob', '佐藤', '👩🏾‍🌾 Gran']
const REVEAL_DURATION_MS = 1500

function waitForSheetOrScreenText (app, text) {
  return app.getByText(text).last().waitFor()
}

async function createAlbum (server, options) {
  const { isRevealed, guestCount = 18, shotsPerGuest = 14, names = GUEST_NAMES, ...rules } = options
  const event = await server.createEvent({
    name: 'Picos weekend',
    tier: 300,
    shots_per_guest: shotsPerGuest > 24 ? 32 : 24,
    starts_at: new Date(Date.now() - 4 * HOUR_MS),
    ends_at: new Date(Date.now() + 5 * HOUR_MS),
    reveal_mode: 'delayed',
    reveal_delay_hours: 9,
    ...rules
  })
  await server.insertPhotos(event, { guestCount, shotsPerGuest })
  for (const [index, name] of names.entries()) {
    const values = [name, `Guest ${index + 1}`]
    await server.database.query('UPDATE guests SET display_name = $1 WHERE display_name = $2', values)
  }
  if (isRevealed) await server.revealEvent(event)
  return event
}

async function showAlbum ({ server, openApp }, options = {}) {
  const event = await createAlbum(server, options)
  // The script also runs on about:blank, which has no storage.
  const initScript = `if (location.host) localStorage.setItem('reveal-seen:host:${event.id}', 'true')`
  const app = await openAlbum({ openApp, event, initScript })
  await waitForImages(app, { count: 6 })
  return app
}

async function showAfterPressing (environment, { buttonNames, expectedText, prepare, ...options }) {
  const app = await showAlbum(environment, { isRevealed: true, ...options })
  await prepare?.(app)
  for (const name of buttonNames) {
    // A click during the sheet's resize would scroll its clipped container.
    await waitForSheetOrScreenText(app, new RegExp(`^${name}$`))
    await app.waitForTimeout(2 * durationsMs.geometry)
    await pressButton(app, name)
  }
  await waitForSheetOrScreenText(app, expectedText)
  return app
}

async function showViewer (environment, { tileIndex = 0, ...options }) {
  const app = await showAlbum(environment, options)
  await getTiles(app).nth(tileIndex).click()
  return app
}

async function showGuest ({ server, openApp }, options = {}) {
  const event = await createAlbum(server, { guestCount: 1, names: ['Arjun'], ...options })
  const { body: { guests: [guest] } } = await server.request(event.host, 'GET', `/events/${event.id}/guests`)
  const app = await openApp({ token: event.host.token, path: `/events/${event.id}/guests/${guest.id}` })
  await waitForSheetOrScreenText(app, /^Joined/)
  return app
}

async function showInbox ({ server, openApp }, { name = 'Picos weekend' } = {}) {
  const host = await server.createHost()
  await createAlbum(server, { host, name: 'Studio spring lunch', isRevealed: true, guestCount: 4 })
  await server.worker.runOnce()
  const event = await createAlbum(server, { host, name, tier: 25 })
  const paymentsPath = `/events/${event.id}/payments`
  const { body: payment } = await server.request(host, 'POST', paymentsPath, { body: { tier: 75 } })
  const body = { store: 'app_store', receipt: `dev-receipt:${payment.id}` }
  await server.request(host, 'POST', `/payments/${payment.id}/receipt`, { body })
  await server.database.query(
    "UPDATE inbox_items SET read = true, created_at = created_at - interval '9 days'"
  )
  const reporter = await server.joinGuest(event)
  await server.revealEvent(event)
  const [photo] = (await server.listPhotos(host, event)).body.photos
  await server.request(reporter, 'POST', `/photos/${photo.id}/reports`)
  const app = await openApp({ token: host.token, path: '/inbox' })
  await waitForImages(app, { count: 2 })
  return app
}

function routeExport (app, json) {
  const headers = { 'Access-Control-Allow-Origin': '*' }
  return app.route('**/export', route => route.fulfill({ json, headers }))
}

// Lets `requestCount` requests through, and leaves the rest without a response.
function ignoreRequestsAfter (app, { url, requestCount }) {
  let remainingCount = requestCount
  return app.route(url, route => remainingCount-- > 0 && route.continue())
}

const withText = (arrange, text) => withSteps(arrange, app => waitForSheetOrScreenText(app, text))

const withOfflineNetwork = arrange =>
  withText(withSteps(arrange, app => app.context().setOffline(true)), /Reconnecting/)

const withReload = (arrange, route) => withSteps(arrange, app => reloadWithRoute(app, route))

const openRevealedAlbum = environment => showAlbum(environment, { isRevealed: true })

const openEmptyInbox = withText(
  async ({ server, openApp }) => openApp({ token: (await server.createHost()).token, path: '/inbox' }),
  'Nothing yet'
)

const isInboxUrl = url => url.pathname === '/inbox'

const SAVE_ALL = ['Save all', 'Save to Photos']
const EXPORT = ['Download as one file', 'Download']
const LONG_NAMES = { name: LONG_EVENT_NAME, names: [LONG_GUEST_NAME] }

export const scenarios = {
  'album-live': environment => showAlbum(environment),
  'album-developing': withText(async ({ server, openApp }) => {
    return openAlbum({ openApp, event: await server.endEvent(await createAlbum(server, {})) })
  }, 'Reveal now'),
  async 'album-sharpening' ({ server, openApp }) {
    const event = await createAlbum(server, {})
    const app = await openAlbum({ openApp, event })
    const firstPhotos = (await server.listPhotos(event.host, event)).body.photos.slice(0, 5)
    await app.route('**/thumbnail', route => (
      firstPhotos.some(({ id }) => route.request().url().includes(id)) && route.continue()
    ))
    await waitForImages(app, { count: 6 })
    await server.revealEvent(event)
    await waitForImages(app, { count: 5, minWidth: 100 })
    await app.waitForTimeout(REVEAL_DURATION_MS)
    return app
  },
  'album-revealed': openRevealedAlbum,
  'album-filter': withButtonPresses(openRevealedAlbum, 'Filter by guest'),
  async 'album-filtered-long-names' (environment) {
    const app = await showAlbum(environment, { isRevealed: true, ...LONG_NAMES })
    await pressButton(app, 'Filter by guest')
    await app.getByRole('radio', { name: LONG_GUEST_NAME }).click()
    return app
  },
  async 'album-9600' (environment) {
    const app = await showAlbum(environment, { isRevealed: true, guestCount: 300, shotsPerGuest: 32 })
    await waitForSheetOrScreenText(app, '9,600 photos by 300 guests')
    await scrollGrid(app, 400_000)
    return app
  },
  async 'album-jump' (environment) {
    const app = await showAlbum(environment, { isRevealed: true })
    await app.getByRole('button', { name: /Jump to a time/ }).first().click()
    return app
  },
  'album-empty': withText(async ({ server, openApp }) => {
    return openAlbum({ openApp, event: await server.createEvent() })
  }, 'No photos yet'),
  'album-empty-revealed': withText(async ({ server, openApp }) => {
    return openAlbum({ openApp, event: await server.revealEvent(await server.createEvent()) })
  }, 'An empty roll'),
  'album-loading': withText(withReload(showAlbum, { url: '**/photos?*', handler: ignoreRequest }), 'Picos'),
  'album-error': withText(withReload(showAlbum, { url: '**/photos?*', handler: abortRequest }), 'Try again'),
  'album-offline': withOfflineNetwork(openRevealedAlbum),

  viewer: environment => showViewer(environment, { isRevealed: true, tileIndex: 3 }),
  'viewer-locked-long-name': environment => showViewer(environment, LONG_NAMES),
  'viewer-delete': withButtonPresses(environment => showViewer(environment, { isRevealed: true }), 'Delete'),

  'save-all-ready': environment =>
    showAfterPressing(environment, { buttonNames: ['Save all'], expectedText: 'Ready to save' }),
  'save-all-saving': environment => showAfterPressing(environment, {
    prepare: app => ignoreRequestsAfter(app, { url: '**/original', requestCount: 60 }),
    buttonNames: SAVE_ALL,
    expectedText: '60 / 252'
  }),
  'save-all-done': environment =>
    showAfterPressing(environment, { guestCount: 1, buttonNames: SAVE_ALL, expectedText: 'All saved' }),
  'save-all-denied': environment => showAfterPressing(environment, {
    prepare: app => app.evaluate(() => globalThis.previewServices.photoLibrary.setPermitted(false)),
    buttonNames: SAVE_ALL,
    expectedText: 'Open Settings'
  }),

  'export-building': environment => showAfterPressing(environment, {
    prepare: app => routeExport(app, { status: 'building', photo_count: 9600, built_photo_count: 4100 }),
    buttonNames: ['Download as one file'],
    expectedText: '4,100 / 9,600'
  }),
  'export-ready': environment =>
    showAfterPressing(environment, { buttonNames: ['Download as one file'], expectedText: /^Ready$/ }),
  'export-downloading': environment => showAfterPressing(environment, {
    prepare: app => ignoreRequestsAfter(app, { url: '**/exports/*', requestCount: 3 }),
    buttonNames: EXPORT,
    expectedText: /^17 \/ /
  }),
  'export-paused': environment => showAfterPressing(environment, {
    prepare: app => app.route('**/exports/*', route => (
      route.request().headers().range.startsWith('bytes=0-') ? route.continue() : route.abort()
    )),
    buttonNames: EXPORT,
    expectedText: 'Paused'
  }),
  'export-downloaded': environment =>
    showAfterPressing(environment, { guestCount: 1, buttonNames: EXPORT, expectedText: 'Downloaded' }),
  'export-phone-full': environment => showAfterPressing(environment, {
    prepare: app => app.evaluate(() => globalThis.previewServices.files.setFreeBytes(1000)),
    buttonNames: EXPORT,
    expectedText: /out of space/
  }),
  'export-failed': environment => showAfterPressing(environment, {
    prepare: app => routeExport(app, { status: 'failed' }),
    buttonNames: ['Download as one file'],
    expectedText: 'Try again'
  }),
  async 'export-expired' (environment) {
    const app = await scenarios['export-ready'](environment)
    environment.server.clock.advance(8 * 24 * HOUR_MS)
    await app.evaluate(() => document.dispatchEvent(new window.Event('visibilitychange')))
    await waitForSheetOrScreenText(app, 'Link expired')
    return app
  },

  guest: environment => showGuest(environment),
  'guest-empty-long-name': environment => showGuest(environment, { shotsPerGuest: 0, ...LONG_NAMES }),
  'guest-remove': withButtonPresses(showGuest, 'Remove guest'),
  'guest-recovery': withText(withButtonPresses(showGuest, 'Lost roll?'), /works once/),

  inbox: environment => showInbox(environment),
  'inbox-offline-long-name': withOfflineNetwork(environment => showInbox(environment, { name: LONG_EVENT_NAME })),
  'inbox-empty': openEmptyInbox,
  'inbox-loading': withText(withReload(openEmptyInbox, { url: isInboxUrl, handler: ignoreRequest }), 'Inbox'),
  'inbox-error': withText(withReload(openEmptyInbox, { url: isInboxUrl, handler: abortRequest }), 'Try again')
}

for (const name of [
  'album-developing', 'album-filter', 'album-filtered-long-names', 'album-jump', 'viewer',
  'save-all-denied', 'export-ready', 'guest', 'inbox'
]) {
  scenarios[`large-text-${name}`] = withLargeText(scenarios[name])
}
