import { screen } from '@testing-library/react-native'

import { renderApp } from './render-app.jsx'

/** Creates an event in which Zoë has taken `photoCount` photos. `rules` go to `createEvent`. */
export async function createAlbum (server, { photoCount = 3, isRevealed = false, ...rules } = {}) {
  const event = await server.createEvent({ name: 'Picos weekend', ...rules })
  const guest = await server.joinGuest(event, { displayName: 'Zoë' })
  const photos = await server.addPhotos(guest, photoCount)
  if (isRevealed) await server.revealEvent(event)
  return { event, guest, photos }
}

export function openAlbum (event, query = '') {
  return renderApp({ host: event.host, path: `/events/${event.id}/album${query}` })
}

export const findTiles = () => screen.findAllByRole('button', { name: /photo by/i })

export const queryTiles = () => screen.queryAllByRole('button', { name: /photo by/i })
