import { DAY_MS } from '#shared/time-format.js'
import {
  continueSteps, enterCode, openDashboard, openRuleSection, pressButton, requestCode, selectOption,
  startWizard, waitForText
} from '#test/e2e/support/app-driver.js'

import {
  abortRequest, ignoreRequest, LONG_EVENT_NAME, reloadWithRoute, withButtonPresses, withSteps
} from './support/app-scenarios.js'
import { withLargeText } from './support/large-text.js'

const RULES = { name: 'Picos weekend', shots_per_guest: 24, reveal_mode: 'delayed', reveal_delay_hours: 10 }
const ROLLS = {
  Zoë: ['cat', 'coffee', 'fig', 'sunset', 'dogs'],
  Arjun: ['mountains'],
  'Uncle Rob': ['wine', 'dandelions']
}

async function createEventWithPhotos (server, rules) {
  const event = await server.createEvent({ ...RULES, tier: 25, ...rules })
  for (const [displayName, images] of Object.entries(ROLLS)) {
    const guest = await server.joinGuest(event, { displayName })
    for (const image of images) await server.addPhoto(guest, { image })
  }
  return event
}

async function createLargeEvent (server) {
  const event = await server.createEvent({ ...RULES, name: LONG_EVENT_NAME, shots_per_guest: 32, tier: 300 })
  await server.insertPhotos(event, { guestCount: 298, shotsPerGuest: 5 })
  await server.joinGuest(event, { displayName: '👩🏾‍🌾 Gran from the other side' })
  return event
}

function withShortViewport (arrange) {
  const contextOptions = { viewport: { width: 375, height: 667 } }
  return environment => arrange({
    ...environment,
    openApp: options => environment.openApp({ ...options, insets: '0', contextOptions })
  })
}

async function openSignIn ({ openApp }) {
  const app = await openApp({})
  await waitForText(app, 'No peeking')
  return app
}

const openCodeStep = withSteps(openSignIn, async app => {
  await requestCode(app, 'maya@example.com')
  await waitForText(app, 'Check your email')
})

async function openEmptyEvents ({ server, openApp }) {
  const app = await openApp({ token: (await server.createHost({ email: 'maya@example.com' })).token })
  await waitForText(app, 'No events yet')
  return app
}

async function openEvents ({ server, openApp }) {
  const host = await server.createHost()
  const pastEvent = await createEventWithPhotos(server, { host, name: 'Studio spring lunch', tier: 5 })
  await server.revealEvent(pastEvent)
  await server.createEvent({ host, name: LONG_EVENT_NAME, state: 'draft' })
  await createEventWithPhotos(server, { host })
  const app = await openApp({ token: host.token })
  await waitForText(app, 'Picos weekend')
  return app
}

const openStep = stepNumber => withSteps(openEmptyEvents, async app => {
  await startWizard(app, 'Picos weekend')
  await continueSteps(app, stepNumber - 1)
})

const openEvent = createEvent => async ({ server, openApp }) => {
  const app = await openDashboard({ openApp, event: await createEvent(server) })
  await waitForText(app, /taken|No guests/)
  return app
}

const openLive = openEvent(createEventWithPhotos)
const openLarge = openEvent(createLargeEvent)
const openDraft = openEvent(server => server.createEvent({ name: 'Sam turns thirty', state: 'draft' }))
const openEnded = openEvent(async server => server.endEvent(await createEventWithPhotos(server)))
const openRevealed = openEvent(async server => server.revealEvent(await createEventWithPhotos(server)))
const openAccount = withSteps(openEmptyEvents, app => app.getByRole('tab', { name: 'Account' }).click())

export const scenarios = {
  'sign-in': openSignIn,
  'sign-in-unreachable': withSteps(openSignIn, async app => {
    await app.context().setOffline(true)
    await requestCode(app, 'maya@example.com')
    await waitForText(app, 'We can’t reach Unspool')
  }),
  'sign-in-code': withSteps(openCodeStep, app => enterCode(app, '482')),
  'sign-in-wrong-code': withSteps(openCodeStep, async app => {
    await enterCode(app, '000000')
    await waitForText(app, 'That code isn’t right')
  }),

  events: openEvents,
  'events-empty': openEmptyEvents,
  'events-loading': withSteps(openEmptyEvents, async app => {
    await reloadWithRoute(app, { url: url => url.pathname === '/events', handler: ignoreRequest })
    await app.getByRole('progressbar').waitFor()
  }),
  'events-error': withSteps(openEmptyEvents, async app => {
    await reloadWithRoute(app, { url: url => url.pathname === '/events', handler: abortRequest })
    await waitForText(app, 'That didn’t load')
  }),
  'events-offline': withSteps(openEvents, async app => {
    await app.route('**/me/stream', abortRequest)
    await app.waitForFunction(() => window.localStorage.getItem('query-cache')?.includes('Picos'))
    await app.reload()
    await waitForText(app, 'Reconnecting')
  }),

  'wizard-1-details': openStep(1),
  'wizard-1-invalid': withButtonPresses(openEmptyEvents, 'Create', 'Continue'),
  'wizard-2-shots': openStep(2),
  'wizard-3-reveal': openStep(3),
  'wizard-3-delayed': withSteps(openStep(3), app => selectOption(app, 'Some hours after')),
  'wizard-4-looks': openStep(4),
  'wizard-5-size': withSteps(openStep(5), app => selectOption(app, '25 guests')),
  'wizard-6-review': openStep(6),
  'wizard-6-paid-long-name': withSteps(openEmptyEvents, async app => {
    await startWizard(app, LONG_EVENT_NAME)
    await continueSteps(app, 4)
    await selectOption(app, '300 guests')
    await continueSteps(app, 1)
  }),
  'wizard-discard': withButtonPresses(openStep(2), 'Close'),

  'dashboard-draft': openDraft,
  'dashboard-distant-draft': openEvent(server => server.createEvent({
    starts_at: new Date(Date.now() + 400 * DAY_MS),
    ends_at: new Date(Date.now() + 401 * DAY_MS)
  })),
  'dashboard-live': openLive,
  'dashboard-developing': openEnded,
  'dashboard-revealed': openRevealed,
  'dashboard-nearly-full': openLarge,
  'dashboard-search': withSteps(openLarge, app => app.getByLabel('Search guests').fill('r')),
  'dashboard-loading': withSteps(openDraft, async app => {
    await reloadWithRoute(app, { url: url => url.pathname.startsWith('/events'), handler: ignoreRequest })
    await app.getByRole('progressbar').waitFor()
  }),
  'dashboard-error': withSteps(openDraft, async app => {
    await reloadWithRoute(app, { url: url => url.pathname.startsWith('/events'), handler: abortRequest })
    await waitForText(app, 'That didn’t load')
  }),
  'dashboard-offline': withSteps(openLive, async app => {
    await app.context().setOffline(true)
    await pressButton(app, 'End now')
    await pressButton(app, 'End the event')
    await app.getByText('We can’t reach Unspool').waitFor()
  }),
  'dashboard-go-live': withButtonPresses(openDraft, 'Go live'),
  'dashboard-end-now': withButtonPresses(openLive, 'End now'),
  'dashboard-reveal-now': withButtonPresses(openEnded, 'Reveal now'),
  'dashboard-menu': withButtonPresses(openLive, 'More'),
  'dashboard-delete': withSteps(
    withButtonPresses(openLive, 'More', 'Delete event'),
    app => app.getByText('Try the test camera').waitFor({ state: 'detached' })
  ),
  async 'dashboard-deleted' ({ server, openApp }) {
    const { token } = await server.createHost()
    const app = await openApp({ token, path: `/events/${crypto.randomUUID()}` })
    await waitForText(app, 'This event is gone')
    return app
  },

  rules: withButtonPresses(openLive, 'Rules'),
  'rules-details': withSteps(openLive, app => openRuleSection(app, 'Name and time')),
  'rules-shots': withSteps(openLive, app => openRuleSection(app, 'Shots')),
  'rules-reveal': withSteps(openLive, app => openRuleSection(app, 'Reveal')),
  'rules-looks': withSteps(openLive, app => openRuleSection(app, 'Looks')),
  'rules-show-photos': withSteps(openLive, async app => {
    await openRuleSection(app, 'Reveal')
    await selectOption(app, 'Instantly')
    await pressButton(app, 'Save')
  }),
  'rules-final': withButtonPresses(openRevealed, 'Rules'),
  'rules-saved': withSteps(openLive, async app => {
    await openRuleSection(app, 'Shots')
    await selectOption(app, '32 shots')
    await pressButton(app, 'Save')
    await app.getByText('Rules saved').waitFor()
  }),

  share: withButtonPresses(openLive, 'Share'),
  'share-long-name': withButtonPresses(
    openEvent(server => server.createEvent({ name: LONG_EVENT_NAME, state: 'draft' })),
    'Share'
  ),
  'share-after-end': withButtonPresses(openRevealed, 'Share'),

  account: openAccount,
  'account-sign-out': withButtonPresses(openAccount, 'Sign out'),
  'account-delete': withButtonPresses(openAccount, 'Delete account'),

  'error-boundary': withSteps(openEmptyEvents, async app => {
    await app.evaluate(() => {
      globalThis.previewServices.datePicker.Picker = () => { throw new Error('Render failed') }
    })
    await pressButton(app, 'Create')
    await app.getByText('The film jammed').waitFor()
  }),

  'short-phone-sign-in': withShortViewport(openSignIn),
  'short-phone-rules': withShortViewport(withSteps(openLive, app => openRuleSection(app, 'Looks'))),
  'short-phone-share': withShortViewport(withButtonPresses(openLive, 'Share'))
}

const LARGE_TEXT_SCENARIOS = [
  'sign-in', 'sign-in-wrong-code', 'events', 'events-empty', 'wizard-1-details', 'wizard-2-shots',
  'wizard-3-delayed', 'wizard-4-looks', 'wizard-5-size', 'wizard-6-review', 'wizard-6-paid-long-name',
  'dashboard-live', 'dashboard-nearly-full', 'dashboard-search', 'dashboard-end-now', 'rules',
  'rules-reveal', 'share', 'share-long-name', 'account'
]
for (const name of LARGE_TEXT_SCENARIOS) scenarios[`large-text-${name}`] = withLargeText(scenarios[name])
