// Builds the app's scenarios. `arrange` is a scenario: it resolves to the page to capture.
import { pressButton } from '#test/e2e/support/app-driver.js'

export const LONG_EVENT_NAME = 'Noël & Žofia Featherstonehaugh’s very long wedding weekend 🥂'

/** Returns a scenario that calls each of `steps` with the page of `arrange` and the environment. */
export function withSteps (arrange, ...steps) {
  return async environment => {
    const app = await arrange(environment)
    for (const step of steps) await step(app, environment)
    return app
  }
}

export function withButtonPresses (arrange, ...buttonNames) {
  return withSteps(arrange, ...buttonNames.map(name => app => pressButton(app, name)))
}

export const ignoreRequest = () => {}

export const abortRequest = route => route.abort()

/** Reloads without the query cache, so that `handler` decides what the requests for `url` show. */
export async function reloadWithRoute (app, { url, handler }) {
  await app.addInitScript(() => window.localStorage.removeItem('query-cache'))
  await app.route(url, handler)
  await app.reload()
}
