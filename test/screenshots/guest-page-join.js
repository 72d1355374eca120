import { submitJoinForm, waitForHeading } from '../e2e/support/guest-driver.js'
import {
  abortRoute, breakRendering, createRecoveryUrl, fillEvent, LANDSCAPE, leaveRouteUnanswered,
  LONG_EVENT_NAME, openInvitation, openLiveEvent, openWithRoute, rejectCamera, removeCameraApi,
  USER_AGENTS
} from '../e2e/support/guest-scenes.js'

const RULES = { name: 'Picos weekend', shots_per_guest: 24, default_look: 'retro' }

async function openJoin (environment, options) {
  const { page } = await openInvitation(environment, { rules: RULES, ...options })
  await page.getByLabel('Your name').waitFor()
  return page
}

async function openCameraHelp (environment, { initScript, userAgent }) {
  const page = await openJoin(environment, { initScript, contextOptions: { userAgent } })
  await submitJoinForm(page)
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  return page
}

async function openJoinWithRoute (environment, route) {
  const event = await environment.server.createEvent(RULES)
  return openWithRoute(environment, { url: event.join_url, ...route })
}

async function openRecoveryLink (environment, handler) {
  const { server } = environment
  const event = await server.createEvent(RULES)
  const url = await createRecoveryUrl(server, { event, guest: await server.joinGuest(event) })
  return openWithRoute(environment, { url, pattern: '**/recoveries', handler })
}

export const scenarios = {
  async join (environment) {
    const page = await openJoin(environment)
    await page.getByLabel('Your name').fill('Zoë')
    return page
  },

  'join-landscape': environment => openJoin(environment, { contextOptions: LANDSCAPE }),

  'join-host-only-long-name': environment => openJoin(environment, {
    rules: { name: LONG_EVENT_NAME, visibility: 'host_only', allowed_looks: ['normal', 'bw'] }
  }),

  async 'join-name-error' (environment) {
    const page = await openJoin(environment, { rules: { reveal_mode: 'instant', allowed_looks: ['normal'] } })
    await submitJoinForm(page, ' ')
    await page.getByText('Enter a name.').waitFor()
    return page
  },

  async 'join-request-failed' (environment) {
    const page = await openJoin(environment)
    await page.route('**/guests', abortRoute)
    await submitJoinForm(page)
    await page.getByText('We can’t reach Unspool').waitFor()
    return page
  },

  async 'join-recovery-hint' (environment) {
    const page = await openJoin(environment)
    await page.getByRole('button', { name: 'Already have a roll?' }).click()
    await waitForHeading(page, 'Back to your roll')
    return page
  },

  async loading (environment) {
    const page = await openJoinWithRoute(environment, { pattern: '**/invitations/*', handler: leaveRouteUnanswered })
    await waitForHeading(page, 'Loading your invitation')
    return page
  },

  async unreachable (environment) {
    const page = await openJoinWithRoute(environment, { pattern: '**/invitations/*', handler: abortRoute })
    await waitForHeading(page, 'We can’t reach Unspool')
    return page
  },

  async 'incomplete-load' (environment) {
    const page = await openJoinWithRoute(environment, { pattern: '**/deferred-modules-*.js', handler: abortRoute })
    await waitForHeading(page, 'The camera didn’t load')
    return page
  },

  async crash (environment) {
    const { page } = await openInvitation(environment, { initScript: breakRendering })
    await waitForHeading(page, 'The film jammed')
    return page
  },

  async 'unknown-code' ({ server, openGuestPage }) {
    const page = await openGuestPage({ url: `${server.url}/j/2345678ABC` })
    await waitForHeading(page, 'We can’t find this event')
    return page
  },

  async 'not-started' (environment) {
    const { page } = await openInvitation(environment, { rules: { name: 'Sam turns thirty', state: 'draft' } })
    await waitForHeading(page, 'Starts at')
    return page
  },

  async full (environment) {
    const { event, page } = await openInvitation(environment, { rules: RULES })
    await fillEvent(environment.server, event)
    await page.reload()
    await waitForHeading(page, 'This event is full')
    return page
  },

  async ended (environment) {
    const { event, page } = await openInvitation(environment, { rules: RULES })
    await environment.server.endEvent(event)
    await waitForHeading(page, 'This event has ended')
    return page
  },

  async removed (environment) {
    const { event, guest, page } = await openLiveEvent(environment, { rules: RULES })
    await waitForHeading(page, RULES.name)
    await environment.server.removeGuest(event, guest)
    await waitForHeading(page, 'The host removed you')
    return page
  },

  'camera-denied-safari': environment =>
    openCameraHelp(environment, { initScript: rejectCamera('NotAllowedError'), userAgent: USER_AGENTS.safari }),

  'camera-denied-chrome': environment =>
    openCameraHelp(environment, { initScript: rejectCamera('NotAllowedError'), userAgent: USER_AGENTS.chrome }),

  'camera-missing': environment => openCameraHelp(environment, { initScript: rejectCamera('NotFoundError') }),

  'camera-busy': environment => openCameraHelp(environment, { initScript: rejectCamera('NotReadableError') }),

  'camera-in-app': environment =>
    openCameraHelp(environment, { initScript: removeCameraApi, userAgent: USER_AGENTS.instagram }),

  async 'recovery-pending' (environment) {
    const page = await openRecoveryLink(environment, leaveRouteUnanswered)
    await waitForHeading(page, 'Fetching your roll')
    return page
  },

  async 'recovery-offline' (environment) {
    const page = await openRecoveryLink(environment, abortRoute)
    await waitForHeading(page, 'We couldn’t fetch your roll')
    return page
  },

  async 'recovery-expired' ({ server, openGuestPage }) {
    const event = await server.createEvent(RULES)
    const page = await openGuestPage({ url: `${event.join_url}#recover=${'a'.repeat(43)}` })
    await waitForHeading(page, 'We couldn’t fetch your roll')
    return page
  }
}
