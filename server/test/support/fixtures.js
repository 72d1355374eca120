// Arranges test data through the API wherever the API can do it.

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'

import { readSamplePhoto, SAMPLE_PHOTO_NAMES } from '#dev/sample-photos.js'
import { createSession } from '#src/auth/sign-in.js'
import { addMilliseconds, HOUR_MS } from '#src/clock.js'
import { queryRows } from '#src/database.js'
import { getImageKey, IMAGE_SIZES } from '#src/photos/image-keys.js'
import { processImage } from '#src/photos/images.js'
import { getEventKey } from '#src/storage.js'
import { createToken } from '#src/tokens.js'
import { waitUntil } from '#test/support/wait-until.js'

function getSuccessBody (response) {
  assert.ok(response.status < 300, `fixture request returned ${response.status}: ${JSON.stringify(response.body)}`)
  return response.body
}

export function buildEventRules ({ now, state = 'live', ...rules }) {
  const startsAt = addMilliseconds(now, state === 'draft' ? 24 * HOUR_MS : -HOUR_MS)
  return {
    name: 'Maya & Theo',
    starts_at: startsAt,
    ends_at: addMilliseconds(startsAt, 5 * HOUR_MS),
    time_zone: 'UTC',
    shots_per_guest: 16,
    reveal_mode: 'at_end',
    reveal_delay_hours: rules.reveal_mode === 'delayed' ? 2 : 0,
    visibility: 'guests',
    allowed_looks: ['normal', 'retro', 'bw'],
    default_look: 'normal',
    ...rules
  }
}

export function createDevice () {
  return { deviceToken: createToken() }
}

/** Stores every sample photo once under the event, for many rows to link to. */
function storeSampleImages (storage, event) {
  const directoryKey = `${getEventKey(event.id)}/samples-${randomUUID()}`
  return Promise.all(SAMPLE_PHOTO_NAMES.map(async name => {
    const captureTime = { takenAt: new Date(event.starts_at), timeZone: 'UTC' }
    const { images, width, height } = await processImage(await readSamplePhoto(name), captureTime)
    const key = `${directoryKey}/${name}.jpg`
    const files = IMAGE_SIZES.map(size => ({ key: getImageKey(key, size), data: images[size] }))
    await storage.writeDurably(files)
    return { key, width, height, bytes: images.original.length }
  }))
}

/** Adds guests with full rolls directly, spread between the event's start and now. */
async function insertPhotos ({ database, storage, clock }, event, { guestCount, shotsPerGuest }) {
  const samples = await storeSampleImages(storage, event)
  const directoryKey = `${getEventKey(event.id)}/photos`
  const photos = await queryRows(database, `
    WITH guest AS (
      INSERT INTO guests (event_id, display_name, device_token_hash, shots_used, joined_at)
      SELECT $1, 'Guest ' || number, gen_random_uuid(), $3, $4::timestamptz + number * interval '1 ms'
      FROM generate_series(1, $2) AS number
      RETURNING id, joined_at
    ), shot AS (
      SELECT gen_random_uuid() AS id, guest.id AS guest_id,
        (row_number() OVER (ORDER BY frame, guest.joined_at))::integer AS number
      FROM guest, generate_series(1, $3) AS frame
    )
    INSERT INTO photos (
      id, event_id, guest_id, client_id, look, is_selfie, taken_at, storage_key, width, height, bytes
    )
    SELECT shot.id, $1, guest_id, gen_random_uuid(), 'normal', false,
      $4::timestamptz + ($5::timestamptz - $4::timestamptz) * number / ($2 * $3),
      $7::text || '/' || shot.id || '.jpg', sample.width, sample.height, sample.bytes
    FROM shot, jsonb_to_record($6::jsonb -> (number % jsonb_array_length($6::jsonb)))
      AS sample (width integer, height integer, bytes integer)
    RETURNING storage_key, bytes`,
  [event.id, guestCount, shotsPerGuest, event.starts_at, clock.now(), JSON.stringify(samples), directoryKey])

  await fs.mkdir(storage.getPath(directoryKey), { recursive: true })
  for (const size of IMAGE_SIZES) {
    await Promise.all(photos.map(photo => fs.link(
      storage.getPath(getImageKey(samples.find(sample => sample.bytes === photo.bytes).key, size)),
      storage.getPath(getImageKey(photo.storage_key, size))
    )))
  }
  await storage.remove(path.dirname(samples[0].key))
  await database.query('ANALYZE guests, photos')
}

export function createFixtures ({ client, services }) {
  const { database, storage, clock } = services
  const send = async (...args) => getSuccessBody(await client.request(...args))
  const sendForEvent = async (event, method, suffix, body) =>
    ({ ...await send(event.host, method, `/events/${event.id}${suffix}`, { body }), host: event.host })

  async function createHost ({ email = `host-${randomUUID().slice(0, 8)}@example.com` } = {}) {
    const { token, host } = await createSession(database, { email, now: clock.now() })
    return { id: host.id, email, token }
  }

  async function setTier (event, tier) {
    await database.query('UPDATE events SET tier = $2 WHERE id = $1', [event.id, tier])
    return sendForEvent(event, 'GET', '')
  }

  async function createEvent ({ host, tier, ...rules } = {}) {
    host ??= await createHost()
    const body = buildEventRules({ now: clock.now(), ...rules })
    const event = { ...await send(host, 'POST', '/events', { body }), host }
    return tier ? setTier(event, tier) : event
  }

  async function revealEvent (event) {
    let current = await sendForEvent(event, 'GET', '')
    if (current.state === 'live') current = await sendForEvent(event, 'POST', '/end')
    return current.state === 'revealed' ? current : sendForEvent(event, 'POST', '/reveal')
  }

  async function joinGuest (event, { displayName = 'Priya', deviceToken = createToken() } = {}) {
    const { guest } = await send({ deviceToken }, 'POST', `/invitations/${event.join_code}/guests`, {
      body: { display_name: displayName }
    })
    return { ...guest, deviceToken, eventId: event.id }
  }

  async function addPhoto (guest, options) {
    return getSuccessBody(await client.uploadPhoto(guest, options)).photo
  }

  async function addPhotos (guest, count, options) {
    const photos = []
    for (let index = 0; index < count; index++) {
      const image = SAMPLE_PHOTO_NAMES[index % SAMPLE_PHOTO_NAMES.length]
      photos.push(await addPhoto(guest, { image, ...options }))
    }
    return photos
  }

  /** Storage keys, sorted. */
  async function listStoredFiles () {
    const keys = await fs.readdir(storage.directory, { recursive: true })
    const stats = await Promise.all(keys.map(key => fs.stat(storage.getPath(key)).catch(() => undefined)))
    return keys.filter((key, index) => stats[index]?.isFile()).sort()
  }

  async function listEventFiles (event) {
    return (await listStoredFiles()).filter(key => key.includes(event.id))
  }

  return {
    createHost,
    createEvent,
    setTier,
    revealEvent,
    joinGuest,
    addPhoto,
    addPhotos,
    listStoredFiles,
    listEventFiles,
    waitForStoredFile: event => waitUntil(async () => (await listEventFiles(event))[0]),
    insertPhotos: (event, options) => insertPhotos(services, event, options),
    getEvent: event => sendForEvent(event, 'GET', ''),
    updateEvent: (event, changes) => sendForEvent(event, 'PATCH', '', changes),
    endEvent: event => sendForEvent(event, 'POST', '/end'),
    removeGuest: (event, guest) => send(event.host, 'DELETE', `/events/${event.id}/guests/${guest.id}`),
    deletePhoto: (event, photo) => send(event.host, 'DELETE', `/photos/${photo.id}`),
    getInvitation: (event, caller) => send(caller, 'GET', `/invitations/${event.join_code}`),
    listPhotos: (caller, event, query) => client.request(caller, 'GET', `/events/${event.id}/photos`, { query })
  }
}
