// Drives the guest's screens.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { pressButton } from './controls.js'
import { renderApp } from './render-app.jsx'

export const findShutter = () => screen.findByRole('button', { name: 'Take photo', disabled: false })

export const findShotsLeft = count => screen.findByLabelText(new RegExp(`^${count} shots? left$`))

export function openInvitation (event, options) {
  return renderApp({ path: `/j/${event.join_code}`, ...options })
}

/** Opens a new event on the phone of a guest who has taken `shotCount` shots. */
export async function openAsGuest (server, { shotCount = 0, prepare, services, ...rules } = {}) {
  const event = await server.createEvent(rules)
  const guest = await server.joinGuest(event, { displayName: 'Zoë' })
  const photos = await server.addPhotos(guest, shotCount, { image: 'cat' })
  await prepare?.(event, guest)
  await AsyncStorage.setItem('device-token', guest.deviceToken)
  return { event, guest, photos, ...await openInvitation(event, { services }) }
}

export async function submitCode (text) {
  const { user } = await renderApp({ path: '/join' })
  await user.paste(await screen.findByLabelText('Code or link'), text)
  await pressButton(user, 'Find my event')
}

export async function joinAs ({ user, name }) {
  await user.paste(await screen.findByLabelText('Your name'), name)
  await pressButton(user, 'Pick up the camera')
}

export async function takeShot ({ user, expectedShotsLeft }) {
  await pressButton(user, 'Take photo')
  await findShotsLeft(expectedShotsLeft)
}

export async function listHostPhotos (server, event) {
  return (await server.listPhotos(event.host, event)).body.photos
}

export async function listGuests (server, event) {
  return (await server.request(event.host, 'GET', `/events/${event.id}/guests`)).body.guests
}
