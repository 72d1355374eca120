// Operates the host's screens in the app preview, by role, label and visible text.

/** The screen on top. Covered screens stay in the document, where getByText would find them. */
export function getScreen (app) {
  return app.getByTestId('active-screen')
}

export function pressButton (app, name) {
  return app.getByRole('button', { name, exact: true }).click()
}

export function selectOption (app, name) {
  return app.getByRole('radio', { name }).click()
}

export function waitForText (app, text) {
  return getScreen(app).getByText(text).first().waitFor()
}

export async function requestCode (app, email) {
  await app.getByLabel('Email', { exact: true }).fill(email)
  await pressButton(app, 'Email me a code')
}

export function enterCode (app, code) {
  return app.getByLabel('Code', { exact: true }).fill(code)
}

export async function signIn ({ app, server, email }) {
  await requestCode(app, email)
  await waitForText(app, 'Check your email')
  await enterCode(app, server.mailbox.getSignInCode(email))
}

export async function startWizard (app, name) {
  await pressButton(app, 'Create')
  await app.getByLabel('Event name').fill(name)
}

export async function continueSteps (app, stepCount) {
  for (let index = 0; index < stepCount; index++) await pressButton(app, 'Continue')
}

/** Creates a free event with the default rules, from My Events. */
export async function createEvent (app, name) {
  await startWizard(app, name)
  await continueSteps(app, 5)
  await pressButton(app, 'Create event')
  await waitForText(app, 'Draft · starts in')
}

export async function openDashboard ({ openApp, event, ...options }) {
  const app = await openApp({ token: event.host.token, path: `/events/${event.id}`, ...options })
  await app.getByRole('button', { name: 'Rules' }).waitFor()
  return app
}

export async function openRuleSection (app, title) {
  await pressButton(app, 'Rules')
  await pressButton(app, new RegExp(`^${title}`))
  await app.getByRole('dialog', { name: title }).waitFor()
}
