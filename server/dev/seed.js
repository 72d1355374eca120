// Sample events in every state, made with the product's own operations on a clock set in the past.

import { randomUUID } from 'node:crypto'

import sharp from 'sharp'

import { readSamplePhoto, SAMPLE_PHOTO_NAMES } from '#dev/sample-photos.js'
import { upsertHost } from '#src/auth/queries.js'
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '#src/clock.js'
import { queryRow } from '#src/database.js'
import { createEvent } from '#src/events/actions.js'
import { joinEvent } from '#src/guests/actions.js'
import { getUploader, uploadShot } from '#src/photos/upload.js'
import { createToken, hashToken } from '#src/tokens.js'

export const TEST_HOST_EMAIL = 'host@unspool.test'

const LOOKS = ['normal', 'retro', 'bw']
const SHOT_INTERVAL_MS = 4 * MINUTE_MS
const GUEST_NAMES = ['Priya', 'Søren', 'Nana Rose', 'D’Arcy', 'Marcus', '佐藤', 'Inés', 'Tom']

// Hours are relative to the moment of seeding.
const SAMPLE_EVENTS = [
  {
    rules: { name: 'Graduation night', shots_per_guest: 16, reveal_mode: 'at_end' },
    startHour: -24 * 9,
    endHour: -24 * 9 + 6,
    tier: 25,
    guestCount: 7,
    photoCount: 39
  },
  {
    rules: { name: 'Maya & Theo’s wedding', shots_per_guest: 24, reveal_mode: 'delayed', reveal_delay_hours: 48 },
    startHour: -9,
    endHour: -1,
    tier: 75,
    guestCount: 8,
    photoCount: 30
  },
  {
    rules: { name: 'Ana turns 30', shots_per_guest: 16, reveal_mode: 'at_end' },
    startHour: 24 * 21,
    endHour: 24 * 21 + 5,
    tier: 5,
    guestCount: 0,
    photoCount: 0
  },
  {
    rules: { name: 'Picos road trip', shots_per_guest: 32, reveal_mode: 'at_end' },
    startHour: -2,
    endHour: 24 * 7,
    tier: 25,
    guestCount: 4,
    photoCount: 14
  }
]

// Rough stand-ins for the looks, whose shader runs only on a device.
const LOOK_FILTERS = {
  normal: image => image,
  retro: image => image.modulate({ saturation: 0.8 }).linear([0.95, 0.88, 0.74], [24, 20, 16]),
  bw: image => image.grayscale().linear(1.15, -14)
}

async function renderSamplePhoto (index, look) {
  const jpeg = await readSamplePhoto(SAMPLE_PHOTO_NAMES[index % SAMPLE_PHOTO_NAMES.length])
  return LOOK_FILTERS[look](sharp(jpeg)).jpeg({ quality: 80 }).toBuffer()
}

function withTime (services, time) {
  return { ...services, clock: { now: () => time } }
}

async function seedGuest (services, { event, index }) {
  const deviceTokenHash = hashToken(createToken())
  await joinEvent(withTime(services, addMilliseconds(event.starts_at, index * MINUTE_MS)), {
    joinCode: event.join_code,
    deviceTokenHash,
    displayName: GUEST_NAMES[index]
  })
  return deviceTokenHash
}

async function seedPhoto (services, { event, deviceTokenHash, index }) {
  const takenAt = addMilliseconds(event.starts_at, (index + 3) * SHOT_INTERVAL_MS)
  const look = LOOKS[index % LOOKS.length]
  const clientId = randomUUID()
  const shot = { clientId, look, isSelfie: false, takenAt, queuedSeconds: 0 }
  const jpeg = await renderSamplePhoto(index, look)
  const uploader = await getUploader(services, { eventId: event.id, deviceTokenHash, clientId })
  await uploadShot(withTime(services, takenAt), { uploader, shot, readBody: onChunk => onChunk(jpeg) })
}

async function seedEvent (services, { hostId, sample }) {
  const now = services.clock.now()
  const startsAt = addMilliseconds(now, sample.startHour * HOUR_MS)
  const { event } = await createEvent(withTime(services, startsAt < now ? startsAt : now), {
    hostId,
    rules: {
      starts_at: startsAt,
      ends_at: addMilliseconds(now, sample.endHour * HOUR_MS),
      time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      visibility: 'guests',
      allowed_looks: LOOKS,
      default_look: 'retro',
      ...sample.rules
    }
  })
  await services.database.query('UPDATE events SET tier = $2 WHERE id = $1', [event.id, sample.tier])

  const deviceTokenHashes = await Promise.all(
    Array.from({ length: sample.guestCount }, (_, index) => seedGuest(services, { event, index }))
  )
  await Promise.all(Array.from({ length: sample.photoCount }, (_, index) => {
    // Uneven, as real rolls are.
    const deviceTokenHash = deviceTokenHashes[Math.floor(index ** 1.3) % sample.guestCount]
    return seedPhoto(services, { event, deviceTokenHash, index })
  }))
}

/** Does nothing once the test host exists. Deleting that account gets fresh samples at the next start. */
export async function seedDatabase (services) {
  const { database, clock } = services
  if (await queryRow(database, 'SELECT FROM hosts WHERE email = $1', [TEST_HOST_EMAIL])) return

  const host = await upsertHost(database, { email: TEST_HOST_EMAIL, now: clock.now() })
  for (const sample of SAMPLE_EVENTS) await seedEvent(services, { hostId: host.id, sample })
}
