import { setCameraAccessError, waitForShutter } from '#test/e2e/support/app-guest-driver.js'

import { withLargeText } from './support/large-text.js'

const click = (page, name) => page.getByRole('button', { name, exact: true }).click()

async function openTestCamera ({ server, openApp }) {
  const { token } = await server.createHost()
  const page = await openApp({ token, path: '/test-camera?look=retro' })
  await waitForShutter(page)
  return page
}

async function openGalleryWithShots (environment) {
  const page = await openTestCamera(environment)
  await click(page, 'Take photo')
  await page.getByRole('radio', { name: 'Black and white' }).click()
  await click(page, 'Switch camera')
  await click(page, 'Take photo')
  await waitForShutter(page)
  await click(page, 'Test shots')
  return page
}

async function openComparison (environment) {
  const page = await openGalleryWithShots(environment)
  await page.getByRole('button', { name: 'Test shot, Retro' }).click()
  return page
}

async function openWithAccessError (environment, code) {
  const page = await openTestCamera(environment)
  await click(page, 'Test shots')
  await setCameraAccessError(page, code)
  await click(page, 'Back to camera')
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  return page
}

export const scenarios = {
  viewfinder: openTestCamera,
  'large-text-viewfinder': withLargeText(openTestCamera),

  async 'gallery-empty' (environment) {
    const page = await openTestCamera(environment)
    await click(page, 'Test shots')
    return page
  },

  gallery: openGalleryWithShots,
  comparison: openComparison,

  async delete (environment) {
    const page = await openComparison(environment)
    await click(page, 'Delete')
    return page
  },

  denied: environment => openWithAccessError(environment, 'camera_denied'),
  missing: environment => openWithAccessError(environment, 'camera_missing')
}
