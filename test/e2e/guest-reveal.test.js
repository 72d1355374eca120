import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import {
  getAlbumPhoto, getAlbumPhotos, getRevealCovers, getShotsLeft, getShutter, openRoll, waitForHeading,
  waitForSharpAlbum, waitForShotsLeft, waitForShutter
} from './support/guest-driver.js'
import { openGuestBrowser, openLiveEvent, openRevealedEvent, passEndOffline } from './support/guest-scenes.js'
import { setPageHidden } from './support/scripted-camera.js'

const DELAYED = { reveal_mode: 'delayed', reveal_delay_hours: 2 }

// An init script: records the number of each photo whose blurred cover mounts, with its delay.
function recordRevealDelays () {
  window.revealDelaysMs = {}
  new window.MutationObserver(() => {
    for (const cover of document.querySelectorAll('.photo-tile-cover')) {
      const photoNumber = /\d+/.exec(cover.parentElement.ariaLabel)[0]
      window.revealDelaysMs[photoNumber] = parseFloat(cover.style.animationDelay)
    }
  }).observe(document, { childList: true, subtree: true })
}

const getRevealDelays = page => page.evaluate(() => Object.values(window.revealDelaysMs))

// Runs `change` while the page is hidden and has no network, as in a locked phone.
async function changeWhileAsleep (page, change) {
  await waitForShutter(page)
  await setPageHidden(page, true)
  await page.route('**/invitations/**', route => route.abort())
  await change()
  await page.unroute('**/invitations/**')
  await setPageHidden(page, false)
}

test('opens the album on every open page when the countdown reaches zero', async t => {
  const environment = await createEnvironment(t)
  const { server } = environment
  const event = await server.createEvent(DELAYED)
  const guests = [await server.joinGuest(event), await server.joinGuest(event)]
  for (const guest of guests) await server.addPhoto(guest)
  await server.endEvent(event)
  const revealTime = Date.parse((await server.getEvent(event)).reveal_at)
  server.clock.freeze(new Date(revealTime - 1000))
  const pages = await Promise.all(guests.map(guest => openGuestBrowser(environment, { event, guest })))
  for (const page of pages) await page.getByRole('timer').waitFor()

  server.clock.set(new Date(revealTime - 1000))

  for (const page of pages) {
    await waitForSharpAlbum(page)
    assert.equal(await getAlbumPhotos(page).count(), 2)
  }
})

test('sharpens the frames one after another, in the order taken', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openLiveEvent(environment, {
    rules: DELAYED, photoCount: 3, initScript: recordRevealDelays
  })
  await openRoll(page)

  await environment.server.revealEvent(event)
  await waitForSharpAlbum(page)

  const [first, second, third] = await getRevealDelays(page)
  assert.ok(first < second && second < third, `the delays are ${[first, second, third]}`)
})

test('plays the reveal once for a guest who opens the album later', async t => {
  const { page } = await openRevealedEvent(await createEnvironment(t), { initScript: recordRevealDelays })
  await waitForSharpAlbum(page)
  const firstVisitDelays = await getRevealDelays(page)

  await page.reload()
  await getAlbumPhoto(page, 3).waitFor()

  assert.equal(firstVisitDelays.length, 3)
  assert.equal(await getRevealCovers(page).count(), 0)
})

test('catches up on a rule change after sleep', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openLiveEvent(environment, { photoCount: 2 })

  await changeWhileAsleep(page, () => environment.server.updateEvent(event, { shots_per_guest: 32 }))
  await waitForShotsLeft(page, 30)

  assert.equal(await getShotsLeft(page), 30)
})

test('catches up on removal after sleep', async t => {
  const environment = await createEnvironment(t)
  const { event, guest, page } = await openLiveEvent(environment)

  await changeWhileAsleep(page, () => environment.server.removeGuest(event, guest))
  await waitForHeading(page, 'The host removed you from this event')

  assert.equal(await getShutter(page).count(), 0)
})

test('catches up on the end after sleep', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openLiveEvent(environment, { rules: DELAYED })

  await changeWhileAsleep(page, () => environment.server.endEvent(event))
  await waitForHeading(page, 'My roll')

  assert.match(await page.getByRole('timer').textContent(), /^(02:00:00|01:59:\d\d)$/)
})

test('catches up on the reveal after a lost connection', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openLiveEvent(environment, { photoCount: 2 })
  await openRoll(page)
  await page.context().setOffline(true)
  await page.getByText('Reconnecting…').waitFor()

  await environment.server.revealEvent(event)
  await page.context().setOffline(false)
  await waitForSharpAlbum(page)

  assert.equal(await getAlbumPhotos(page).count(), 2)
})

test('says that the album needs a connection when reveal_at passes offline', async t => {
  const { event, page } = await openLiveEvent(await createEnvironment(t), { rules: { reveal_mode: 'at_end' } })
  await waitForShutter(page)
  await page.context().setOffline(true)

  await passEndOffline({ event, page })

  await page.getByText('Opens when you’re back online').waitFor()
})
