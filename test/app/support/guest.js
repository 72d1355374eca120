// Drives the guest's screens.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { renderApp } from './render-app.jsx'

export const findButton = name => screen.findByRole('button', { name })

export const findHeading = name => screen.findByRole('heading', { name })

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

export async function joinAs ({ user, name }) {
  await user.paste(await screen.findByLabelText('Your name'), name)
  await user.press(screen.getByRole('button', { name: 'Pick up the camera' }))
}

export async function takeShot ({ user, expectedShotsLeft }) {
  await user.press(await findShutter())
  await findShotsLeft(expectedShotsLeft)
}

export async function listHostPhotos (server, event) {
  return (await server.listPhotos(event.host, event)).body.photos
}
