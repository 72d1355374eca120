// The guest routes of one event with one guest, in memory. test/e2e/ covers the real server.

import { HOUR_MS } from '#shared/time-format.js'

export const JOIN_CODE = '7KQ2MXD94R'

const toIsoString = time => new Date(time).toISOString()
const buildError = (status, code) => ({ status, body: { error: { code, message: code } } })

export function createFakeServer ({ clock, event: eventFields, isJoined }) {
  const streamListeners = new Set()
  const server = {
    event: {
      id: 'event-1',
      name: 'Picos weekend',
      starts_at: toIsoString(clock.now() - HOUR_MS),
      ends_at: toIsoString(clock.now() + 10 * HOUR_MS),
      reveal_at: toIsoString(clock.now() + 12 * HOUR_MS),
      reveal_mode: 'delayed',
      visibility: 'guests',
      shots_per_guest: 16,
      allowed_looks: ['normal', 'retro', 'bw'],
      default_look: 'normal',
      ...eventFields
    },
    guest: isJoined ? { id: 'guest-1', display_name: 'Zoë' } : null,
    isFull: false,
    accessError: null,
    // Accepted uploads: { query, image, isDeleted }
    uploads: [],
    otherPhotos: [],
    removedCount: 0,
    handleRequest,
    streamListeners,
    sendStreamEvent: name => [...streamListeners].forEach(listener => listener.onEvent(name))
  }

  function getState () {
    const hasPassed = field => clock.now() >= Date.parse(server.event[field])
    if (hasPassed('reveal_at')) return 'revealed'
    if (hasPassed('ends_at')) return 'ended'
    return hasPassed('starts_at') ? 'live' : 'draft'
  }

  const isUnlocked = () => getState() === 'revealed' || server.event.reveal_mode === 'instant'
  const getGuest = () => server.guest && { ...server.guest, shots_used: server.uploads.length }

  function getInvitation () {
    return {
      event: { ...server.event, state: getState(), is_unlocked: isUnlocked() },
      guest: getGuest(),
      accepted_client_ids: server.guest ? server.uploads.map(upload => upload.query.client_id) : [],
      is_full: server.isFull,
      server_time: toIsoString(clock.now())
    }
  }

  function listPhotos ({ guest_id: guestId, cursor = 0, limit = 100 }) {
    const ownPhotos = server.uploads.filter(upload => !upload.isDeleted).map(({ query }) => ({
      id: `photo-${query.client_id}`,
      client_id: query.client_id,
      look: query.look,
      taken_at: query.taken_at,
      thumbnail_url: isUnlocked() ? `/photos/photo-${query.client_id}/thumbnail` : null
    }))
    const photos = guestId ? ownPhotos : [...server.otherPhotos, ...ownPhotos]
    const endIndex = Number(cursor) + Number(limit)
    return {
      photos: photos.slice(Number(cursor), endIndex),
      next_cursor: endIndex < photos.length ? String(endIndex) : null,
      total_count: photos.length,
      removed_count: server.removedCount
    }
  }

  function uploadPhoto ({ query, image }) {
    if (!server.guest) return buildError(404, 'not_found')
    const isRepeat = server.uploads.some(upload => upload.query.client_id === query.client_id)
    if (!isRepeat) {
      if (query.taken_at > server.event.ends_at) return buildError(409, 'event_ended')
      if (server.uploads.length >= server.event.shots_per_guest) return buildError(409, 'roll_finished')
      server.uploads.push({ query, image, isDeleted: false })
    }
    return { status: isRepeat ? 200 : 201, body: { photo: {}, shots_used: server.uploads.length } }
  }

  function joinEvent (json) {
    if (!server.guest && server.isFull) return buildError(409, 'event_full')
    server.guest ??= { id: 'guest-2', display_name: json.display_name }
    return { status: 201, body: { guest: getGuest() } }
  }

  function recoverGuest ({ token }) {
    if (token !== 'valid-token') return buildError(410, 'recovery_link_expired')
    server.guest = { id: 'guest-1', display_name: 'Zoë' }
    return { status: 200, body: { guest: getGuest() } }
  }

  function handleRequest ({ method, path, json, image, isAnonymous }) {
    if (server.accessError === 'not_found') return buildError(404, 'not_found')
    if (server.accessError && !isAnonymous) return buildError(403, server.accessError)
    const { pathname, searchParams } = new URL(path, 'http://localhost')
    const query = Object.fromEntries(searchParams)
    const routes = {
      [`GET /invitations/${JOIN_CODE}`]: () => ({ status: 200, body: getInvitation() }),
      [`POST /invitations/${JOIN_CODE}/guests`]: () => joinEvent(json),
      [`POST /invitations/${JOIN_CODE}/recoveries`]: () => recoverGuest(json),
      'GET /events/event-1/photos': () => ({ status: 200, body: listPhotos(query) }),
      'PUT /events/event-1/photos': () => uploadPhoto({ query, image })
    }
    return structuredClone(routes[`${method} ${pathname}`]())
  }

  return server
}
