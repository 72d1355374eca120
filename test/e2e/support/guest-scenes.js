// Arranges events, guests and browsers for the guest page's tests and screenshots.

import { HOUR_MS, MINUTE_MS } from '#shared/time-format.js'

export const LANDSCAPE = { viewport: { width: 750, height: 340 } }

export const LONG_EVENT_NAME = 'The very long-awaited wedding of Žofia & Maximilian-Søren 🥂'

export const USER_AGENTS = {
  safari: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.6 Mobile/15E148 Safari/604.1',
  chrome: 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  instagram: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148 Instagram 390.0.0.28.85'
}

/** An init script: getUserMedia rejects with `errorName` until the page calls `allowCamera()`. */
export function rejectCamera (errorName) {
  return `if (isSecureContext) {
    navigator.mediaDevices.getUserMedia = async () => { throw new DOMException('', '${errorName}') }
    window.allowCamera = () => { delete navigator.mediaDevices.getUserMedia }
  }`
}

/** An init script. */
export function removeCameraApi () {
  delete window.Navigator.prototype.mediaDevices
}

/** An init script: a share sheet that records what it is given in `window.sharedData`. */
export function addShareSheet () {
  navigator.canShare = () => true
  navigator.share = async data => {
    window.sharedData = { ...data, hadUserActivation: navigator.userActivation.isActive }
  }
}

/** An init script: makes rendering Join throw. */
export function breakRendering () {
  const createElement = document.createElementNS.bind(document)
  document.createElementNS = (namespace, tagName) => {
    if (tagName === 'form') throw new Error('injected render failure')
    return createElement(namespace, tagName)
  }
}

/** Opens a new event's link in a browser that has not joined. */
export async function openInvitation ({ server, openGuestPage }, { rules, ...pageOptions } = {}) {
  const event = await server.createEvent(rules)
  return { event, page: await openGuestPage({ url: event.join_url, ...pageOptions }) }
}

/** Opens `url` with `handler` already intercepting the requests that match `pattern`. */
export async function openWithRoute ({ openGuestPage }, { url, pattern, handler, times }) {
  const page = await openGuestPage({ url: 'about:blank' })
  await page.route(pattern, handler, { times })
  await page.goto(url)
  return page
}

export const abortRoute = route => route.abort()
export const leaveRouteUnanswered = () => {}

export function openGuestBrowser ({ openGuestPage }, { event, guest, ...pageOptions }) {
  return openGuestPage({ url: event.join_url, deviceToken: guest.deviceToken, ...pageOptions })
}

export async function createGuestWithPhotos (server, { rules, photoCount }) {
  const event = await server.createEvent(rules)
  const guest = await server.joinGuest(event, { displayName: 'Zoë' })
  return { event, guest, photos: await server.addPhotos(guest, photoCount) }
}

/** Opens a live event as Zoë, who has taken `photoCount` shots. */
export async function openLiveEvent (environment, { rules, photoCount = 0, ...pageOptions } = {}) {
  const { event, guest, photos } = await createGuestWithPhotos(environment.server, { rules, photoCount })
  return { event, guest, photos, page: await openGuestBrowser(environment, { event, guest, ...pageOptions }) }
}

/** Opens a revealed event as Zoë. Her shots come first, and Arjun's an hour later. */
export async function openRevealedEvent (environment, options = {}) {
  const { rules, photoCount = 2, otherPhotoCount = 1, otherGuestName = 'Arjun', ...pageOptions } = options
  const { server } = environment
  const { event, guest, photos } = await createGuestWithPhotos(server, { rules, photoCount })
  server.clock.advance(HOUR_MS)
  const otherGuest = await server.joinGuest(event, { displayName: otherGuestName })
  const otherPhotos = await server.addPhotos(otherGuest, otherPhotoCount)
  await server.revealEvent(event)
  const page = await openGuestBrowser(environment, { event, guest, ...pageOptions })
  return { event, guest, photos, otherGuest, otherPhotos, page }
}

/** Opens a revealed album of `guestCount` full rolls of 32, taken over 1 + `extraHourCount` hours. */
export async function openLargeAlbum (environment, { guestCount, extraHourCount = 0, ...pageOptions }) {
  const { server } = environment
  const event = await server.createEvent({ tier: 300, shots_per_guest: 32 })
  const guest = await server.joinGuest(event, { displayName: 'Zoë' })
  server.clock.advance(extraHourCount * HOUR_MS)
  await server.insertPhotos(event, { guestCount, shotsPerGuest: 32 })
  await server.revealEvent(event)
  return { event, page: await openGuestBrowser(environment, { event, guest, ...pageOptions }) }
}

/** Reconnects an offline page after the server has stopped accepting its pending shots. */
export async function reconnectTooLate (server, { event, page }) {
  await server.endEvent(event)
  server.clock.advance(3 * HOUR_MS)
  await page.context().setOffline(false)
  await page.getByText(/Not in the album|missed the album/).waitFor()
}

/** Moves the page's own clock past the event's end. The page must be offline, or it resynchronises. */
export async function passEndOffline ({ event, page }) {
  await page.clock.setSystemTime(Date.parse(event.ends_at) + MINUTE_MS)
  await page.evaluate(() => window.dispatchEvent(new Event('offline')))
  await page.getByText('has ended').waitFor()
}

export function fillEvent (server, event) {
  return Promise.all(Array.from({ length: event.tier }, () => server.joinGuest(event)))
}

export async function createRecoveryUrl (server, { event, guest }) {
  const response = await server.request(event.host, 'POST', `/events/${event.id}/guests/${guest.id}/recovery-links`)
  return response.body.url
}

export async function listGuestNames (server, event) {
  const response = await server.request(event.host, 'GET', `/events/${event.id}/guests`)
  return response.body.guests.map(guest => guest.display_name)
}
