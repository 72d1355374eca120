import { screen } from '@testing-library/react-native'

import { renderApp } from './render-app.jsx'

export async function pressButton (user, name) {
  await user.press(await screen.findByRole('button', { name }))
}

export async function selectOption (user, name) {
  await user.press(await screen.findByRole('radio', { name }))
}

/** Opens a date or time control by its label, and enters `text` in the fake picker. */
export async function pickDateTime (user, { label, text }) {
  await pressButton(user, new RegExp(`^${label},`))
  await user.paste(await screen.findByLabelText(/^(YYYY-MM-DD|HH:mm)$/), text)
  await pressButton(user, 'Done')
}

export async function openDashboard (event) {
  const app = await renderApp({ host: event.host, path: `/events/${event.id}` })
  await screen.findByRole('button', { name: 'Rules' })
  return app
}
