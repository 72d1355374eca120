import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import sharp from 'sharp'

import { createEnvironment } from './support/environment.js'
import {
  getRollItems, getShotsLeft, getShutter, openRoll, takeShot, waitForAllSent, waitForHeading,
  waitForShotsLeft, waitForShutter
} from './support/guest-driver.js'
import { openLiveEvent, reconnectTooLate } from './support/guest-scenes.js'

async function openRefusedShot (environment, rules) {
  const { event, page } = await openLiveEvent(environment, { rules })
  await waitForShutter(page)
  await page.context().setOffline(true)
  await takeShot(page)
  await reconnectTooLate(environment.server, { event, page })
  return page
}

test('acceptance check 1: the 16th shot finishes the roll, and a forced upload is refused', async t => {
  const environment = await createEnvironment(t)
  const { guest, page } = await openLiveEvent(environment, { rules: { shots_per_guest: 16 }, photoCount: 15 })

  await takeShot(page)
  await waitForHeading(page, 'Your roll is finished')
  await waitForAllSent(page)
  const forcedUpload = await environment.server.uploadPhoto(guest)

  assert.equal(await getShotsLeft(page), 0)
  assert.ok(await getShutter(page).isDisabled())
  assert.equal(forcedUpload.status, 409)
  assert.equal(forcedUpload.body.error.code, 'roll_finished')
})

test('reopens a finished roll when the host raises shots_per_guest', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openLiveEvent(environment, { rules: { shots_per_guest: 16 }, photoCount: 16 })
  await waitForHeading(page, 'Your roll is finished')

  await environment.server.updateEvent(event, { shots_per_guest: 24 })
  await waitForShutter(page)

  assert.equal(await getShotsLeft(page), 8)
})

test('acceptance check 9: a guest on RETRO moves to the default look when the host removes it', async t => {
  const environment = await createEnvironment(t)
  const { server } = environment
  const { event, guest, page } = await openLiveEvent(environment, { rules: { default_look: 'bw' } })
  await page.getByRole('radio', { name: 'RETRO' }).check()

  await server.updateEvent(event, { allowed_looks: ['normal', 'bw'] })
  await page.reload()
  await page.getByText('The host took RETRO away. You’re on B&W now.').waitFor()
  await takeShot(page)
  await waitForAllSent(page)

  const { photos } = (await server.listPhotos(guest, event)).body
  assert.deepEqual(photos.map(photo => photo.look), ['bw'])
  assert.equal(await page.getByRole('radio', { name: 'RETRO' }).count(), 0)
})

test('acceptance check 6: a removed guest loses the camera, and that browser cannot rejoin', async t => {
  const environment = await createEnvironment(t)
  const { event, guest, page } = await openLiveEvent(environment, { photoCount: 3 })
  await waitForShutter(page)

  await environment.server.removeGuest(event, guest)
  await waitForHeading(page, 'The host removed you from this event')
  await page.reload()
  await waitForHeading(page, 'The host removed you from this event')

  assert.equal(await page.getByLabel('Your name').count(), 0)
  assert.equal(await getShutter(page).count(), 0)
})

test('acceptance check 7: a deleted photo leaves My roll, and its shot is not refunded', async t => {
  const environment = await createEnvironment(t)
  const { event, photos, page } = await openLiveEvent(environment, { photoCount: 3 })
  await openRoll(page)
  await getRollItems(page).nth(2).waitFor()

  await environment.server.deletePhoto(event, photos[1])
  await getRollItems(page).nth(2).waitFor({ state: 'detached' })

  assert.equal(await getRollItems(page).count(), 2)
  assert.ok(await page.getByText('3 of 16').isVisible())
})

test('marks each shot on My roll as sent or pending', async t => {
  const { page } = await openLiveEvent(await createEnvironment(t), { photoCount: 1 })
  await waitForShutter(page)
  await page.context().setOffline(true)

  await takeShot(page)
  await openRoll(page)
  await page.getByText('Reconnecting… keep this page open').waitFor()

  const itemTexts = await getRollItems(page).allTextContents()
  assert.deepEqual(itemTexts.map(text => text.split(', ')[1]), ['Sent', 'Pending'])
})

test('requests no sharp image before unlock', async t => {
  const { page } = await openLiveEvent(await createEnvironment(t), { photoCount: 2 })
  await waitForShotsLeft(page, 14)

  await openRoll(page)
  const listImageSizes = () => performance.getEntriesByType('resource')
    .map(entry => /\/photos\/[^/]+\/(\w+)$/.exec(entry.name)?.[1])
    .filter(Boolean)
  await page.waitForFunction(`(${listImageSizes})().length >= 2`)

  assert.deepEqual(new Set(await page.evaluate(listImageSizes)), new Set(['blurred']))
})

test('returns from My roll to the camera with Back, at the same URL', async t => {
  const { event, page } = await openLiveEvent(await createEnvironment(t))
  await openRoll(page)
  await waitForHeading(page, 'My roll')
  const rollUrl = page.url()

  await page.goBack()
  await waitForShutter(page)

  assert.deepEqual([rollUrl, page.url()], [event.join_url, event.join_url])
})

test('downloads a calendar entry for the reveal', async t => {
  const { event, page } = await openLiveEvent(await createEnvironment(t))
  await openRoll(page)

  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('link', { name: 'Add to calendar' }).click()
  const calendarText = await readFile(await (await downloadPromise).path(), 'utf8')

  assert.match(calendarText, new RegExp(`DTSTART:${event.reveal_at.replace(/[-:]|\.\d+/g, '')}`))
})

test('offers no Save for a refused shot before reveal_at', async t => {
  const page = await openRefusedShot(await createEnvironment(t), { reveal_mode: 'delayed', reveal_delay_hours: 10 })

  assert.equal(await page.getByRole('button', { name: 'Save' }).count(), 0)
})

test('offers a removed guest Save for a refused shot once the host has revealed early', async t => {
  const environment = await createEnvironment(t)
  const { server } = environment
  const { event, guest, page } = await openLiveEvent(environment, { rules: { reveal_mode: 'at_end' } })
  await waitForShutter(page)
  await page.context().setOffline(true)
  await takeShot(page)
  await server.removeGuest(event, guest)
  await page.context().setOffline(false)
  await page.getByText('The host removed you before it was sent.').waitFor()

  await server.endEvent(event)
  await page.reload()
  await page.getByRole('button', { name: 'Save' }).waitFor()

  assert.ok(await page.getByRole('heading', { name: 'The host removed you' }).isVisible())
})

test('saves a refused shot at full size after reveal_at', async t => {
  const page = await openRefusedShot(await createEnvironment(t), { reveal_mode: 'at_end' })
  await page.getByRole('radio', { name: 'My roll' }).check()

  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Save' }).click()
  const { format, height } = await sharp(await (await downloadPromise).path()).metadata()

  assert.equal(format, 'jpeg')
  assert.ok(height > 512, `height is ${height}`)
})

test('points to a refused shot in the album, and lists it only under My roll', async t => {
  const page = await openRefusedShot(await createEnvironment(t), { reveal_mode: 'at_end' })

  await page.getByText('1 of your shots missed the album.').waitFor()

  assert.equal(await page.getByRole('region', { name: 'Not in the album' }).count(), 0)
})
