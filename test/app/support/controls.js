// Finds and operates controls by their role and accessible name.
import { screen } from '@testing-library/react-native'

export const findButton = name => screen.findByRole('button', { name })

export const findHeading = name => screen.findByRole('heading', { name })

/** Waits until the button is enabled. */
export async function pressButton (user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }))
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
