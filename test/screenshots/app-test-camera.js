import { pressButton } from '#test/e2e/support/app-driver.js'
import { RENDER_TIMEOUT_MS, setCameraAccessError } from '#test/e2e/support/app-guest-driver.js'
import { waitForShutter } from '#test/e2e/support/guest-driver.js'

import { withButtonPresses } from './support/app-scenarios.js'
import { withLargeText } from './support/large-text.js'

async function openTestCamera ({ server, openApp }) {
  const { token } = await server.createHost()
  const page = await openApp({ token, path: '/test-camera?look=retro' })
  page.setDefaultTimeout(RENDER_TIMEOUT_MS)
  await waitForShutter(page)
  return page
}

async function openGalleryWithShots (environment) {
  const page = await openTestCamera(environment)
  await pressButton(page, 'Take photo')
  await page.getByRole('radio', { name: 'Black and white' }).click()
  await pressButton(page, 'Switch camera')
  await pressButton(page, 'Take photo')
  await waitForShutter(page)
  await pressButton(page, 'Test shots')
  return page
}

async function openComparison (environment) {
  const page = await openGalleryWithShots(environment)
  await page.getByRole('button', { name: 'Test shot, Retro' }).click()
  return page
}

async function openWithAccessError (environment, code) {
  const page = await openTestCamera(environment)
  await pressButton(page, 'Test shots')
  await setCameraAccessError(page, code)
  await pressButton(page, 'Back to camera')
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  return page
}

export const scenarios = {
  viewfinder: openTestCamera,
  'large-text-viewfinder': withLargeText(openTestCamera),
  'gallery-empty': withButtonPresses(openTestCamera, 'Test shots'),
  gallery: openGalleryWithShots,
  comparison: openComparison,
  'large-text-comparison': withLargeText(openComparison),
  delete: withButtonPresses(openComparison, 'Delete'),
  denied: environment => openWithAccessError(environment, 'camera_denied'),
  missing: environment => openWithAccessError(environment, 'camera_missing')
}
