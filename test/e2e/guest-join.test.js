import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEnvironment } from './support/environment.js'
import {
  getShotsLeft, joinAsGuest, selectLook, submitJoinForm, takeShot, waitForHeading, waitForShotsLeft,
  waitForShutter
} from './support/guest-driver.js'
import {
  abortRoute, fillEvent, leaveRouteUnanswered, listGuestNames, openInvitation, openLiveEvent, openWithRoute
} from './support/guest-scenes.js'

test('joins by name and opens the camera with a full roll', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openInvitation(environment, { rules: { shots_per_guest: 24 } })

  await joinAsGuest(page, '  👩🏾‍🌾 Gran ')

  assert.equal(await getShotsLeft(page), 24)
  assert.deepEqual(await listGuestNames(environment.server, event), ['👩🏾‍🌾 Gran'])
})

test('opens the camera on the look chosen at Join', async t => {
  const { page } = await openInvitation(await createEnvironment(t))

  await selectLook(page, 'B&W')
  await joinAsGuest(page)

  assert.ok(await page.getByRole('radio', { name: 'B&W' }).isChecked())
})

test('shows an event name that contains markup as text', async t => {
  const { page } = await openInvitation(await createEnvironment(t), { rules: { name: '<b>Al</b> & Bo' } })

  await page.getByLabel('Your name').waitFor()

  assert.equal(await page.getByRole('heading').textContent(), '<b>Al</b> & Bo')
})

for (const [name, message] of [
  ['   ', 'Enter a name.'],
  ['x'.repeat(31), 'That name is too long. Use up to 30 characters.']
]) {
  test(`shows "${message}" beside the name field`, async t => {
    const { page } = await openInvitation(await createEnvironment(t))

    await submitJoinForm(page, name)

    assert.equal(await page.getByRole('alert').textContent(), message)
  })
}

test('keeps the typed name when the join request fails', async t => {
  const { page } = await openInvitation(await createEnvironment(t))
  await page.route('**/guests', route => route.abort())

  await submitJoinForm(page, 'Søren')
  await page.getByRole('alert').getByText('We can’t reach Unspool').waitFor()

  assert.equal(await page.getByLabel('Your name').inputValue(), 'Søren')
})

test('keeps the camera running when the join request fails after the server has accepted it', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openInvitation(environment)
  const routePromise = new Promise(resolve => page.route('**/guests', resolve))
  await submitJoinForm(page)
  const route = await routePromise
  await route.fetch()
  await environment.server.updateEvent(event, { shots_per_guest: 24 })
  await waitForShotsLeft(page, 24)
  await waitForShutter(page)

  await Promise.all([page.waitForEvent('requestfailed'), route.abort()])
  await takeShot(page)

  assert.equal(await getShotsLeft(page), 23)
})

test('joins after a reload when the camera’s script failed to load', async t => {
  const environment = await createEnvironment(t)
  const { join_url: url } = await environment.server.createEvent()
  const page = await openWithRoute(environment, { url, pattern: '**/deferred-modules-*.js', handler: abortRoute })
  await waitForHeading(page, 'The camera didn’t load')
  await page.unrouteAll()

  await page.getByRole('button', { name: 'Reload' }).click()
  await joinAsGuest(page)

  assert.equal(await getShotsLeft(page), 16)
})

test('says before joining that the album is host-only', async t => {
  const { page } = await openInvitation(await createEnvironment(t), { rules: { visibility: 'host_only' } })

  await page.getByLabel('Your name').waitFor()

  assert.ok(await page.getByText('Only the host will see the photos').isVisible())
})

test('acceptance check 2: a sixth person at a free event sees "This event is full"', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const event = await server.createEvent()
  await fillEvent(server, event)

  const page = await openGuestPage({ url: event.join_url })
  await waitForHeading(page, 'This event is full')

  assert.equal((await listGuestNames(server, event)).length, 5)
  assert.equal(await page.getByLabel('Your name').count(), 0)
})

test('keeps the typed name while the event is full', async t => {
  const environment = await createEnvironment(t)
  const { server } = environment
  const { event, page } = await openInvitation(environment)
  await page.getByLabel('Your name').fill('Søren')
  const guests = await fillEvent(server, event)
  await waitForHeading(page, 'This event is full')

  await server.removeGuest(event, guests[0])

  assert.equal(await page.getByLabel('Your name').inputValue(), 'Søren')
})

test('replaces the countdown with Join when the host goes live', async t => {
  const environment = await createEnvironment(t)
  const { event, page } = await openInvitation(environment, { rules: { state: 'draft' } })
  await waitForHeading(page, 'Starts at')

  await environment.server.request(event.host, 'POST', `/events/${event.id}/start`)
  await page.getByLabel('Your name').waitFor()

  assert.equal(await page.getByRole('timer').count(), 0)
})

test('shows "This event has ended" to someone who never joined', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const event = await server.createEvent()
  await server.endEvent(event)

  const page = await openGuestPage({ url: event.join_url })
  await waitForHeading(page, 'This event has ended')

  assert.equal(await page.getByLabel('Your name').count(), 0)
})

for (const joinCode of ['2345678ABC', 'SHORT']) {
  test(`shows the unknown event page for the code ${joinCode}`, async t => {
    const { server, openGuestPage } = await createEnvironment(t)

    const page = await openGuestPage({ url: `${server.url}/j/${joinCode}` })
    await waitForHeading(page, 'We can’t find this event')

    assert.equal(await page.getByRole('link', { name: 'Type the code' }).getAttribute('href'), '/')
  })
}

test('opens Join for a code typed in lower case with a hyphen', async t => {
  const { server, openGuestPage } = await createEnvironment(t)
  const event = await server.createEvent()
  const typedCode = `${event.join_code.slice(0, 5)}-${event.join_code.slice(5)}`.toLowerCase()

  const page = await openGuestPage({ url: `${server.url}/j/${typedCode}` })
  await page.getByLabel('Your name').waitFor()

  assert.equal(await page.getByRole('heading').textContent(), event.name)
})

test('restores the same guest and counter after a reload', async t => {
  const { page } = await openLiveEvent(await createEnvironment(t), { photoCount: 3 })
  await waitForShutter(page)

  await page.reload()
  await waitForShutter(page)

  assert.equal(await getShotsLeft(page), 13)
})

test('shows Try again as busy while the invitation is requested again', async t => {
  const environment = await createEnvironment(t)
  const { join_url: url } = await environment.server.createEvent()
  const page = await openWithRoute(environment, { url, pattern: '**/invitations/*', handler: abortRoute })
  await waitForHeading(page, 'We can’t reach Unspool')
  await page.route('**/invitations/*', leaveRouteUnanswered)

  await page.getByRole('button', { name: 'Try again' }).click()

  await page.getByRole('button', { name: 'Trying…', disabled: true }).waitFor()
})
