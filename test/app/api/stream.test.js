import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'

import { network } from '../support/network.js'
import { renderApp } from '../support/render-app.jsx'
import { setUpServer } from '../support/server.js'

const server = setUpServer()

test('signs out when the stream fails because the session was revoked', async () => {
  const host = await server.createHost()
  network.intercept(/GET \/me\/stream/, { status: 401 })
  await renderApp({ host })
  await screen.findByText('No events yet')
  await waitFor(() => expect(network.findRequests(/PUT \/me\/push-token/)).toHaveLength(1))

  await server.request(host, 'DELETE', '/auth/session')

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen()
})
