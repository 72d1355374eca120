import { renderAsync, screen, userEvent } from '@testing-library/react-native'
import { Image } from 'expo-image'

import { createPersistOptions } from '#app/api/query-persistence.js'
import { writeSession } from '#app/api/session-storage.js'
import { App } from '#app/app.jsx'
import { createFakeServices } from '#dev/fakes/services.js'

import { createCameraFakes } from './camera.js'
import { getServerUrl } from './server.js'

/**
 * Launches the whole app against the file's server, signed in as `host` when one is given.
 * AsyncStorage outlives a launch, so `restart()` is a cold start on the same phone.
 */
export async function renderApp ({ host, path, services: overrides } = {}) {
  if (host) {
    await createPersistOptions().persister.removeClient()
    await writeSession({ token: host.token, host: { id: host.id, email: host.email } })
  }
  const services = {
    ...createFakeServices({ serverUrl: getServerUrl() }),
    ...createCameraFakes(),
    ...overrides
  }

  await renderAsync(<App services={services} initialPath={path} />)
  await screen.findByTestId('active-screen')

  async function restart (options) {
    await screen.unmountAsync()
    return renderApp({ path, services, ...options })
  }

  return { services, user: userEvent.setup(), restart }
}

/** Returns `{ uri, headers }` of every server image that is mounted. */
export function getImageSources () {
  return screen.UNSAFE_queryAllByType(Image)
    .map(image => image.props.source)
    .filter(source => source?.uri?.startsWith(getServerUrl()))
}
