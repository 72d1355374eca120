import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import { formatDateTime } from '#shared/time-format.js'

import { findButton, findHeading, pickDateTime, pressButton, selectOption } from './support/controls.js'
import { openDashboard } from './support/dashboard.js'
import { network } from './support/network.js'
import { phone } from './support/phone.js'
import { setUpServer } from './support/server.js'

const server = setUpServer()

async function openSection ({ section, ...rules }) {
  const event = await server.createEvent(rules)
  const { user } = await openDashboard(event)
  await pressButton(user, 'Rules')
  await pressButton(user, new RegExp(`^${section}`))
  await findButton('Save')
  return { event, user }
}

async function saveSection (user) {
  await pressButton(user, 'Save')
  await screen.findByText('Rules saved')
}

test('sends only the changed field', async () => {
  const { user } = await openSection({ section: 'Shots', shots_per_guest: 16 })

  await selectOption(user, /^32 shots/)
  await saveSection(user)

  expect(JSON.parse(network.findRequests(/PATCH/)[0].body)).toEqual({ shots_per_guest: 32 })
})

test('disables a smaller roll while the event is live', async () => {
  await openSection({ section: 'Shots', shots_per_guest: 24 })

  expect(screen.getByRole('radio', { name: /^16 shots/ })).toBeDisabled()
})

test('allows a smaller roll for a draft', async () => {
  const { event, user } = await openSection({ section: 'Shots', state: 'draft', shots_per_guest: 24 })

  await selectOption(user, /^16 shots/)
  await saveSection(user)

  expect((await server.getEvent(event)).shots_per_guest).toBe(16)
})

test('disables the start while the event is live', async () => {
  await openSection({ section: 'Name and time' })

  expect(screen.getByRole('button', { name: /^Start date/ })).toBeDisabled()
})

test('refuses an end before the start without a request', async () => {
  const { user } = await openSection({ section: 'Name and time' })

  await pickDateTime(user, { label: 'End date', text: '2020-01-01' })
  await pressButton(user, 'Save')

  expect(screen.getByText('The end has to come after the start.')).toBeOnTheScreen()
  expect(network.findRequests(/PATCH/)).toEqual([])
})

test('moves the default look when it is no longer allowed', async () => {
  const { event, user } = await openSection({ section: 'Looks', default_look: 'retro' })

  await user.press(screen.getByRole('checkbox', { name: 'RETRO' }))
  await saveSection(user)

  expect(await server.getEvent(event)).toMatchObject({ allowed_looks: ['normal', 'bw'], default_look: 'normal' })
})

test('asks before it sends a change to instant', async () => {
  const { user } = await openSection({ section: 'Reveal' })
  await selectOption(user, 'Instantly')

  await pressButton(user, 'Save')

  await findHeading('Show photos now?')
  expect(network.findRequests(/PATCH/)).toEqual([])
})

test('asks before it opens an instant host_only album to the guests', async () => {
  const { user } = await openSection({ section: 'Reveal', reveal_mode: 'instant', visibility: 'host_only' })
  await selectOption(user, 'Guests and me')

  await pressButton(user, 'Save')

  await screen.findByText(/Your guests see every photo so far/)
  expect(network.findRequests(/PATCH/)).toEqual([])
})

test('a confirmed change to instant unlocks the album', async () => {
  const { event, user } = await openSection({ section: 'Reveal' })
  await selectOption(user, 'Instantly')
  await pressButton(user, 'Save')

  await pressButton(user, 'Show the photos')

  await screen.findByText('Rules saved')
  expect((await server.getEvent(event)).is_unlocked).toBe(true)
})

test('keeps the edit and shows the error when saving fails', async () => {
  const { user } = await openSection({ section: 'Name and time' })
  network.intercept(/PATCH/, 'fail')

  await user.paste(screen.getByLabelText('Event name'), 'Noël & Žofia')
  await pressButton(user, 'Save')

  expect(await screen.findByText(/We can’t reach Unspool/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Noël & Žofia')
})

test('keeps an unsaved edit across a visit to the test camera', async () => {
  const { user } = await openSection({ section: 'Looks' })
  await user.press(screen.getByRole('checkbox', { name: 'B&W' }))

  await pressButton(user, 'Try the test camera')
  await pressButton(user, /^(Back|Close)$/)

  expect(await screen.findByRole('checkbox', { name: 'B&W' })).not.toBeChecked()
})

test('Android’s back button asks before it discards an edit', async () => {
  phone.runAndroid()
  const { user } = await openSection({ section: 'Shots' })
  await selectOption(user, /^32 shots/)

  await phone.pressBack()

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen()
})

test('shows the rules read-only after the end', async () => {
  const { user } = await openDashboard(await server.revealEvent(await server.createEvent()))

  await pressButton(user, 'Rules')

  expect(await screen.findByText('16 shots each')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Shots/ })).toBeNull()
})

test('shows the actual reveal time after Reveal now', async () => {
  const event = await server.revealEvent(await server.createEvent({ reveal_mode: 'delayed' }))
  const { user } = await openDashboard(event)

  await pressButton(user, 'Rules')

  expect(await screen.findByText(`${formatDateTime(event.reveal_at)}, for guests and you`)).toBeOnTheScreen()
})
