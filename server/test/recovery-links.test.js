import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assertError, countOutcomes } from '#test/support/assertions.js'
import { createDevice } from '#test/support/fixtures.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer({ runsWorker: false })

const requestLink = (event, device) =>
  server.request(device, 'POST', `/invitations/${event.join_code}/recovery-links`)
const requestLinkAsHost = (event, guest, host = event.host) =>
  server.request(host, 'POST', `/events/${event.id}/guests/${guest.id}/recovery-links`)

function redeemLink (event, device, link) {
  const token = link.url.split('#recover=')[1]
  return server.request(device, 'POST', `/invitations/${event.join_code}/recoveries`, { body: { token } })
}

async function createGuestWithLink () {
  const event = await server.createEvent()
  const guest = await server.joinGuest(event)
  const { body: link } = await requestLink(event, guest)
  return { event, guest, link, newDevice: { ...createDevice(), eventId: event.id } }
}

test('puts the token in the fragment of join_url', async () => {
  const { event, link } = await createGuestWithLink()

  assert.match(link.url.replace(event.join_url, ''), /^#recover=[\w-]{43}$/)
})

test('returns a guest who took 5 of 16 shots to the same roll, without a second guest slot', async () => {
  const { event, guest, link, newDevice } = await createGuestWithLink()
  await server.addPhotos(guest, 5, { image: 'cat' })

  await redeemLink(event, newDevice, link)

  const invitation = await server.getInvitation(event, newDevice)
  assert.deepEqual([invitation.guest.id, invitation.guest.shots_used], [guest.id, 5])
  assert.equal((await server.getEvent(event)).guest_count, 1)
})

test('spends one roll from both devices', async () => {
  const { event, guest, link, newDevice } = await createGuestWithLink()
  await redeemLink(event, newDevice, link)
  await server.addPhoto(newDevice)

  const { body } = await server.uploadPhoto(guest)

  assert.equal(body.shots_used, 2)
})

test("accepts the host's link after the event has ended", async () => {
  const { event, guest, newDevice } = await createGuestWithLink()
  await server.endEvent(event)
  const { body: link } = await requestLinkAsHost(event, guest)

  assert.equal((await redeemLink(event, newDevice, link)).body.guest.id, guest.id)
})

test('attaches one of ten devices that use a link at once', async () => {
  const { event, link } = await createGuestWithLink()
  const devices = Array.from({ length: 10 }, createDevice)

  const responses = await Promise.all(devices.map(device => redeemLink(event, device, link)))

  assert.deepEqual(countOutcomes(responses), { 200: 1, '410 recovery_link_expired': 9 })
})

test('succeeds again for the device that used the link', async () => {
  const { event, link, newDevice } = await createGuestWithLink()
  await redeemLink(event, newDevice, link)

  assert.equal((await redeemLink(event, newDevice, link)).status, 200)
})

test('stays usable after the guest opens it on the first device', async () => {
  const { event, guest, link, newDevice } = await createGuestWithLink()
  await redeemLink(event, guest, link)

  assert.equal((await redeemLink(event, newDevice, link)).status, 200)
})

test('returns 410 at expires_at', async () => {
  const { event, link, newDevice } = await createGuestWithLink()
  server.clock.freeze(link.expires_at)

  assertError(await redeemLink(event, newDevice, link), 410, 'recovery_link_expired')
})

test('returns 410 at another event', async () => {
  const { link, newDevice } = await createGuestWithLink()

  assertError(await redeemLink(await server.createEvent(), newDevice, link), 410, 'recovery_link_expired')
})

test('returns 409 already_joined to a device that holds another guest', async () => {
  const { event, link } = await createGuestWithLink()

  assertError(await redeemLink(event, await server.joinGuest(event), link), 409, 'already_joined')
})

test('returns 403 for a link whose guest has been removed since', async () => {
  const { event, guest, link, newDevice } = await createGuestWithLink()
  await server.removeGuest(event, guest)

  assertError(await redeemLink(event, newDevice, link), 403, 'guest_removed')
})

test('returns 403 to a removed guest who asks for a link', async () => {
  const { event, guest } = await createGuestWithLink()
  await server.removeGuest(event, guest)

  assertError(await requestLink(event, guest), 403, 'guest_removed')
})

test("returns 404 to the host who asks for a removed guest's link", async () => {
  const { event, guest } = await createGuestWithLink()
  await server.removeGuest(event, guest)

  assertError(await requestLinkAsHost(event, guest), 404, 'not_found')
})

test('refuses a recovered device once its guest is removed', async () => {
  const { event, guest, link, newDevice } = await createGuestWithLink()
  await redeemLink(event, newDevice, link)

  await server.removeGuest(event, guest)

  assertError(await server.uploadPhoto(newDevice), 403, 'guest_removed')
})

test('returns 404 to another host', async () => {
  const { event, guest } = await createGuestWithLink()

  assertError(await requestLinkAsHost(event, guest, await server.createHost()), 404, 'not_found')
})

test('returns 404 to a device that has not joined', async () => {
  const { event, newDevice } = await createGuestWithLink()

  assertError(await requestLink(event, newDevice), 404, 'not_found')
})
