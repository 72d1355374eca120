import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createRevealedAlbum } from '#test/support/archives.js'
import { shareTestServer } from '#test/support/test-server.js'

const server = shareTestServer()

async function listItems (host) {
  return (await server.request(host, 'GET', '/inbox')).body.items
}

const markRead = (host, item) => server.request(host, 'POST', `/inbox/${item.id}/read`)
const reportPhoto = (caller, photo) => server.request(caller, 'POST', `/photos/${photo.id}/reports`)

async function createSharedPhoto (rules = { reveal_mode: 'instant' }) {
  const event = await server.createEvent(rules)
  const taker = await server.joinGuest(event)
  return { event, taker, viewer: await server.joinGuest(event), photo: await server.addPhoto(taker) }
}

test('is empty for a new host, whatever other hosts have', async () => {
  await createRevealedAlbum(server, { photoCount: 0 })
  assert.deepEqual(await listItems(await server.createHost()), [])
})

test('an album-ready item is unread, with its event, photo count and a sharp cover', async () => {
  const { event, photos } = await createRevealedAlbum(server, { photoCount: 2 })

  const [item] = await listItems(event.host)

  assert.deepEqual(
    [item.kind, item.read, item.event_name, item.photo_count, item.cover_photo.thumbnail_url],
    ['album_ready', false, 'Maya & Theo', 2, `/photos/${photos[0].id}/thumbnail`]
  )
})

test('a deleted photo is neither the cover nor in the count', async () => {
  const { event, photos } = await createRevealedAlbum(server, { photoCount: 1 })
  await server.deletePhoto(event, photos[0])
  const [item] = await listItems(event.host)
  assert.deepEqual([item.cover_photo, item.photo_count], [null, 0])
})

test('lists the newest item first', async () => {
  const host = await server.createHost()
  await createRevealedAlbum(server, { host, name: 'First', photoCount: 0 })
  await createRevealedAlbum(server, { host, name: 'Second', photoCount: 0 })
  assert.deepEqual((await listItems(host)).map(item => item.event_name), ['Second', 'First'])
})

test('marks an item as read', async () => {
  const { event: { host } } = await createRevealedAlbum(server, { photoCount: 0 })
  await markRead(host, (await listItems(host))[0])
  assert.equal((await listItems(host))[0].read, true)
})

test('returns 404 for marking another host\'s item', async () => {
  const { event } = await createRevealedAlbum(server, { photoCount: 0 })
  const [item] = await listItems(event.host)
  assert.equal((await markRead(await server.createHost(), item)).status, 404)
})

test('deleting an event deletes its items', async () => {
  const { event } = await createRevealedAlbum(server, { photoCount: 0 })
  await server.request(event.host, 'DELETE', `/events/${event.id}`)
  assert.deepEqual(await listItems(event.host), [])
})

test('a new item invalidates the inbox on the host stream', async t => {
  const event = await server.createEvent()
  const stream = await server.openStream(event.host, '/me/stream')
  t.after(stream.close)

  await server.revealEvent(event)

  const message = await stream.waitForMessage(({ data }) => data.resources?.includes('inbox'))
  assert.equal(message.data.event_id, event.id)
})

test('stores a push token through the gateway', async () => {
  const host = await server.createHost()
  await server.request(host, 'PUT', '/me/push-token', { body: { token: 'installation-1' } })
  const { rows } = await server.database.query('SELECT push_token FROM hosts WHERE id = $1', [host.id])
  assert.deepEqual(rows, [{ push_token: 'installation-1' }])
})

test('reports of one photo by two guests give the host one item', async () => {
  const { event, taker, viewer, photo } = await createSharedPhoto()

  const responses = await Promise.all([reportPhoto(viewer, photo), reportPhoto(taker, photo)])

  assert.deepEqual(responses.map(response => response.status), [204, 204])
  assert.deepEqual(
    (await listItems(event.host)).map(item => [item.kind, item.photo_id, item.cover_photo.id]),
    [['photo_reported', photo.id, photo.id]]
  )
})

test('a reported photo stays blurred in the inbox before unlock', async () => {
  const { event, taker, photo } = await createSharedPhoto({ reveal_mode: 'at_end' })
  await reportPhoto(taker, photo)
  const [{ cover_photo: coverPhoto }] = await listItems(event.host)
  assert.deepEqual([coverPhoto.thumbnail_url, coverPhoto.original_url], [null, null])
})

test('a report has no cover once its photo is deleted', async () => {
  const { event, viewer, photo } = await createSharedPhoto()
  await reportPhoto(viewer, photo)
  await server.deletePhoto(event, photo)
  assert.equal((await listItems(event.host))[0].cover_photo, null)
})

test('returns 404 for a report of a photo that the guest may not see', async () => {
  const { viewer, photo } = await createSharedPhoto({ reveal_mode: 'at_end' })
  assert.equal((await reportPhoto(viewer, photo)).status, 404)
})

test('returns 404 for a report by a removed guest', async () => {
  const { event, viewer, photo } = await createSharedPhoto()
  await server.removeGuest(event, viewer)
  assert.equal((await reportPhoto(viewer, photo)).status, 404)
})
