import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { assertError, countOutcomes } from '#test/support/assertions.js'
import { createDevice } from '#test/support/fixtures.js'
import { shareTestServer, startServerForTest } from '#test/support/test-server.js'
import { convertToFullWidth } from '#test/support/text.js'

const server = shareTestServer({ runsWorker: false })

const getInvitation = (event, caller, options) =>
  server.request(caller, 'GET', `/invitations/${event.join_code}`, options)
const requestJoin = (event, device, name = 'Sam') =>
  server.request(device, 'POST', `/invitations/${event.join_code}/guests`, { body: { display_name: name } })
const listGuests = async event => (await server.request(event.host, 'GET', `/events/${event.id}/guests`)).body.guests
const joinGuests = (event, count) => Promise.all(Array.from({ length: count }, () => server.joinGuest(event)))

describe('the invitation', () => {
  test('has no guest before the device joins, and creates none', async () => {
    const event = await server.createEvent()

    const { body } = await getInvitation(event, null)

    assert.deepEqual([body.event.name, body.guest, body.is_full], [event.name, null, false])
    assert.deepEqual(await listGuests(event), [])
  })

  test('sets a persistent HttpOnly cookie for a browser without a token', async () => {
    const { headers } = await getInvitation(await server.createEvent(), null)

    assert.match(
      headers.get('Set-Cookie'),
      /^device_token=[\w-]{43}; Max-Age=34560000; Path=\/; Expires=[^;]+; HttpOnly; SameSite=Lax$/
    )
  })

  test('marks the cookie Secure when PUBLIC_URL is https', async t => {
    const isolatedServer = await startServerForTest(t, { settings: { PUBLIC_URL: 'https://unspool.test' } })
    const event = await isolatedServer.createEvent()

    const { headers } = await isolatedServer.request(null, 'GET', `/invitations/${event.join_code}`)

    assert.match(headers.get('Set-Cookie'), /; Secure/)
  })

  test("restores a browser's guest from its cookie, and keeps the token", async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)
    const cookie = `device_token=${guest.deviceToken}`

    const { body, headers } = await getInvitation(event, null, { headers: { Cookie: cookie } })

    assert.equal(body.guest.id, guest.id)
    assert.ok(headers.get('Set-Cookie').startsWith(`${cookie};`))
  })

  test('sets no cookie for a device that sends the header', async () => {
    const { headers } = await getInvitation(await server.createEvent(), createDevice())

    assert.equal(headers.get('Set-Cookie'), null)
  })

  test('reads a join code typed in lower case with a hyphen and a space', async () => {
    const event = await server.createEvent()
    const code = event.join_code.toLowerCase()

    const { body } = await getInvitation({ join_code: `${code.slice(0, 5)}-${code.slice(5)}%20` }, null)

    assert.equal(body.event.id, event.id)
  })

  test('reads a join code typed in full-width characters', async () => {
    const event = await server.createEvent()

    const { body } = await getInvitation({ join_code: convertToFullWidth(event.join_code) }, null)

    assert.equal(body.event.id, event.id)
  })

  test('reports a free event with five guests as full', async () => {
    const event = await server.createEvent()
    await joinGuests(event, 5)

    assert.equal((await getInvitation(event, null)).body.is_full, true)
  })

  test('returns 404 for an unknown join code', async () => {
    assertError(await getInvitation({ join_code: 'ZZZZZZZZZZ' }, null), 404, 'not_found')
  })

  test('lists the client_id of a deleted photo among the accepted ones', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)
    const photo = await server.addPhoto(guest)
    await server.deletePhoto(event, photo)

    const { body } = await getInvitation(event, guest)

    assert.deepEqual(body.accepted_client_ids, [photo.client_id])
  })

  test('acceptance check 9: offers only the remaining looks after the host removes RETRO', async () => {
    const event = await server.createEvent({ default_look: 'normal' })
    const guest = await server.joinGuest(event)
    await server.updateEvent(event, { allowed_looks: ['normal', 'bw'] })

    const { body } = await getInvitation(event, guest)

    assert.deepEqual([body.event.allowed_looks, body.event.default_look], [['normal', 'bw'], 'normal'])
    const upload = await server.uploadPhoto(guest, { look: 'retro', rules_fetched_at: body.server_time })
    assertError(upload, 422, 'look_not_allowed')
  })
})

describe('joining', () => {
  for (const name of ['Søren', 'D’Arcy', '佐藤', '👩🏾‍🌾 Gran', '<b>Al</b>', "'; DROP TABLE guests; --"]) {
    test(`stores the name ${name} intact`, async () => {
      const event = await server.createEvent()

      await requestJoin(event, createDevice(), name)

      assert.equal((await listGuests(event))[0].display_name, name)
    })
  }

  test('trims a name and composes it to NFC before counting', async () => {
    const { body } = await requestJoin(await server.createEvent(), createDevice(), ` ${'e\u0301'.repeat(30)} `)

    assert.equal(body.guest.display_name, '\u00e9'.repeat(30))
  })

  const invalidNames = {
    empty: '',
    invisible: '\u200b',
    'a blank Braille pattern': '\u2800',
    '31 characters long': 'x'.repeat(31),
    'two lines': 'Al\nBo',
    'reversed by an override': 'Al\u202eBo',
    'half a surrogate pair': 'Al\ud83d'
  }
  for (const [description, name] of Object.entries(invalidNames)) {
    test(`returns 400 for a name that is ${description}`, async () => {
      assertError(await requestJoin(await server.createEvent(), createDevice(), name), 400, 'validation_failed')
    })
  }

  test('returns 401 for a malformed device token', async () => {
    assertError(await requestJoin(await server.createEvent(), { deviceToken: 'short' }), 401, 'unauthorized')
  })

  test('reads a device token with base64 padding as the same token', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)

    const { body } = await requestJoin(event, { deviceToken: `${guest.deviceToken}=` })

    assert.equal(body.guest.id, guest.id)
  })

  test('returns the same guest for a repeated join', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event, { displayName: 'Priya' })

    const { status, body } = await requestJoin(event, guest, 'Another name')

    assert.deepEqual([status, body.guest.id, body.guest.display_name], [200, guest.id, 'Priya'])
  })

  test('makes two guests of two devices with the same name', async () => {
    const event = await server.createEvent()

    const responses = [await requestJoin(event, createDevice(), 'Sam'), await requestJoin(event, createDevice(), 'Sam')]

    assert.deepEqual(countOutcomes(responses), { 201: 2 })
  })

  test('returns 409 event_full to the sixth guest of a free event', async () => {
    const event = await server.createEvent()
    await joinGuests(event, 5)

    assertError(await requestJoin(event, createDevice()), 409, 'event_full')
  })

  test('admits the sixth guest once the tier is higher', async () => {
    const event = await server.createEvent()
    await joinGuests(event, 5)
    await server.setTier(event, 25)

    assert.equal((await requestJoin(event, createDevice())).status, 201)
  })

  test('lets a joined guest back into a full event that is over', async () => {
    const event = await server.createEvent()
    const [guest] = await joinGuests(event, 5)
    await server.endEvent(event)

    assert.equal((await requestJoin(event, guest)).status, 200)
  })

  test('returns 409 event_not_started for a draft', async () => {
    const event = await server.createEvent({ state: 'draft' })

    assertError(await requestJoin(event, createDevice()), 409, 'event_not_started')
  })

  test('returns 409 event_ended at ends_at', async () => {
    const event = await server.createEvent()
    server.clock.freeze(event.ends_at)

    assertError(await requestJoin(event, createDevice()), 409, 'event_ended')
  })

  test('keeps separate rolls for one device at two events', async () => {
    const guest = await server.joinGuest(await server.createEvent())
    await server.addPhoto(guest)

    const { body } = await requestJoin(await server.createEvent(), guest)

    assert.equal(body.guest.shots_used, 0)
  })
})

describe('removing', () => {
  test("acceptance check 6: hides a removed guest's 3 photos and refuses their device", async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)
    await server.addPhotos(guest, 3)

    await server.removeGuest(event, guest)

    assert.deepEqual((await server.listPhotos(event.host, event)).body.photos, [])
    assertError(await requestJoin(event, guest), 403, 'guest_removed')
    assertError(await getInvitation(event, guest), 403, 'guest_removed')
  })

  test('takes the guest and their photos out of the list, the counts and the cover', async () => {
    const event = await server.createEvent()
    const guest = await server.joinGuest(event)
    await server.addPhoto(guest)

    await server.removeGuest(event, guest)

    const current = await server.getEvent(event)
    assert.deepEqual([current.guest_count, current.photo_count, current.cover_photos], [0, 0, []])
    assert.deepEqual(await listGuests(event), [])
  })

  test('frees the guest slot', async () => {
    const event = await server.createEvent()
    const [guest] = await joinGuests(event, 5)

    await server.removeGuest(event, guest)

    assert.equal((await requestJoin(event, createDevice())).status, 201)
  })

  test("returns 404 for another event's guest", async () => {
    const guest = await server.joinGuest(await server.createEvent())
    const event = await server.createEvent()

    const response = await server.request(event.host, 'DELETE', `/events/${event.id}/guests/${guest.id}`)

    assertError(response, 404, 'not_found')
  })
})

test('refuses none of 150 guests who join, upload and scroll from one IP address', async () => {
  const event = await server.createEvent({ tier: 150, reveal_mode: 'instant' })

  const responses = await Promise.all(Array.from({ length: 150 }, async () => {
    const guest = { ...createDevice(), eventId: event.id }
    const invitation = await getInvitation(event, guest)
    const joined = await requestJoin(event, guest)
    const upload = await server.uploadPhoto(guest)
    const page = await server.listPhotos(guest, event, { limit: 3 })
    const images = await Promise.all(page.body.photos.map(photo => server.request(guest, 'GET', photo.thumbnail_url)))
    return [invitation, joined, upload, page, ...images]
  }))

  assert.deepEqual(Object.keys(countOutcomes(responses.flat())), ['200', '201'])
})
