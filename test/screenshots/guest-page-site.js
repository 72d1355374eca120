// The pages that the server renders itself.
import { DAY_MS } from '#shared/time-format.js'
import { createGuestWithPhotos } from '../e2e/support/guest-scenes.js'

const DESKTOP = { viewport: { width: 1280, height: 720 }, isMobile: false }
const TALL = { viewport: { width: 390, height: 1800 } }

function openSitePage ({ server, openGuestPage }, path, contextOptions) {
  return openGuestPage({ url: server.url + path, contextOptions })
}

async function requestDeletionCode (environment) {
  const { email } = await environment.server.createHost()
  const page = await openSitePage(environment, '/account-deletion')
  await page.getByLabel('Your account’s email').fill(email)
  await page.getByRole('button', { name: 'Email me a code' }).click()
  await environment.server.mailbox.waitForMessage({ to: email })
  return { page, code: environment.server.mailbox.getSignInCode(email) }
}

async function submitDeletionCode (page, code) {
  await page.getByLabel('The 6-digit code').fill(code)
  await page.getByRole('button', { name: 'Delete everything' }).click()
}

export const scenarios = {
  home: environment => openSitePage(environment, '/', TALL),
  'home-desktop': environment => openSitePage(environment, '/', DESKTOP),
  privacy: environment => openSitePage(environment, '/privacy', TALL),
  terms: environment => openSitePage(environment, '/terms', TALL),
  support: environment => openSitePage(environment, '/support', TALL),
  'open-album': environment => openSitePage(environment, `/events/${crypto.randomUUID()}/album`),
  'broken-link': environment => openSitePage(environment, '/nowhere'),
  'broken-link-desktop': environment => openSitePage(environment, '/nowhere', DESKTOP),
  'account-deletion': environment => openSitePage(environment, '/account-deletion'),

  async 'account-deletion-wrong-code' (environment) {
    const { page, code } = await requestDeletionCode(environment)
    await submitDeletionCode(page, code === '000000' ? '111111' : '000000')
    await page.getByText('That code is wrong').waitFor()
    return page
  },

  async 'account-deleted' (environment) {
    const { page, code } = await requestDeletionCode(environment)
    await submitDeletionCode(page, code)
    await page.getByRole('status').waitFor()
    return page
  },

  async 'export-expired' ({ server, openGuestPage }) {
    const { event } = await createGuestWithPhotos(server, { photoCount: 1 })
    await server.revealEvent(event)
    const { body: { url } } = await server.request(event.host, 'POST', `/events/${event.id}/export`)
    server.clock.advance(8 * DAY_MS)
    return openGuestPage({ url })
  }
}
