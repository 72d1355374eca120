// One test's server and browsers. cli/run-e2e-tests.js builds the clients that they load.
import assert from 'node:assert/strict'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { startTestServer } from '../../../server/test/support/test-server.js'
import { launchBrowser } from './browser.js'
import { createCameraFeed } from './camera-feed.js'

const ACTION_TIMEOUT_MS = 30_000
const PHONE_OPTIONS = { hasTouch: true, isMobile: true, timezoneId: 'UTC', locale: 'en-GB' }

export async function startEnvironment ({ serverOptions = {}, defaultContextOptions } = {}) {
  const { GUEST_PAGE_DIRECTORY, APP_PREVIEW_URL } = process.env
  const server = await startTestServer({
    ...serverOptions,
    settings: { GUEST_PAGE_DIRECTORY, ...serverOptions.settings }
  })
  const feedDirectory = await mkdtemp(path.join(tmpdir(), 'unspool-feeds-'))
  const browsers = []
  const pageErrors = []

  // Each page has its own browser, as the camera feed is a launch argument.
  async function openPage ({ url, cameraFeedPath, cookies = [], initScript, contextOptions }) {
    const browser = await launchBrowser({ cameraFeedPath })
    browsers.push(browser)
    const context = await browser.newContext({
      ...PHONE_OPTIONS,
      ...defaultContextOptions,
      ...contextOptions
    })
    context.setDefaultTimeout(ACTION_TIMEOUT_MS)
    context.on('weberror', webError => pageErrors.push(webError.error()))
    await context.addCookies(cookies)
    if (initScript) await context.addInitScript(initScript)
    const page = await context.newPage()
    await page.goto(url)
    return page
  }

  async function openGuestPage (options) {
    const { url, cameraPhoto = 'dogs', cameraSize, deviceToken, initScript, contextOptions } = options
    const cameraFeedPath = path.join(feedDirectory, `${crypto.randomUUID()}.y4m`)
    await writeFile(cameraFeedPath, await createCameraFeed({ photo: cameraPhoto, size: cameraSize }))
    const cookie = { name: 'device_token', value: deviceToken, url: server.url, httpOnly: true }
    return openPage({
      url,
      cameraFeedPath,
      cookies: deviceToken ? [cookie] : [],
      initScript,
      contextOptions: { viewport: { width: 390, height: 660 }, permissions: ['camera'], ...contextOptions }
    })
  }

  function openApp ({ initScript, contextOptions, ...parameters } = {}) {
    const query = new URLSearchParams({ server: server.url, ...parameters })
    return openPage({
      url: `${APP_PREVIEW_URL}?${query}`,
      initScript,
      contextOptions: { viewport: { width: 390, height: 844 }, ...contextOptions }
    })
  }

  async function stop () {
    await Promise.all(browsers.map(browser => browser.close()))
    await rm(feedDirectory, { recursive: true })
    await server.stop()
    assert.deepEqual(pageErrors, [], 'expected no uncaught page error')
  }

  return { server, openGuestPage, openApp, stop }
}

export async function createEnvironment (testContext, options) {
  const environment = await startEnvironment(options)
  testContext.after(environment.stop)
  return environment
}
