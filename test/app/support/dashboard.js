import { findButton } from './controls.js'
import { renderApp } from './render-app.jsx'

export async function openDashboard (event) {
  const app = await renderApp({ host: event.host, path: `/events/${event.id}` })
  await findButton('Rules')
  return app
}
