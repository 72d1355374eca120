// Runs the guest page's look renderer on still images in Chromium, for samples and pixel tests.

import { fileURLToPath } from 'node:url'

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const ORIGIN = 'http://localhost'
const IMPORT_MAP = '<script type="importmap">{ "imports": { "#shared/": "/src/shared/" } }</script>'

async function renderInPage ({ imageBase64, settings }) {
  const { createLookRenderer } = await import(`${window.origin}/src/web/camera/look-renderer.js`)
  const source = new window.Image()
  source.src = `data:;base64,${imageBase64}`
  await source.decode()

  window.renderer ??= createLookRenderer()
  window.renderer.setFrame({ source, frameWidth: source.width, frameHeight: source.height })
  window.renderer.draw(settings)
  return window.renderer.canvas.toDataURL('image/png').split(',')[1]
}

// Returns renderLook({ image, look, maxEdge, seed, isMirrored }), from image bytes to PNG bytes.
export async function openLookRenderer (browser) {
  const page = await browser.newPage()
  await page.route(`${ORIGIN}/`, route => route.fulfill({ contentType: 'text/html', body: IMPORT_MAP }))
  await page.route(`${ORIGIN}/src/**`, route => {
    return route.fulfill({ path: ROOT_DIRECTORY + new URL(route.request().url()).pathname })
  })
  await page.goto(ORIGIN)

  return async function renderLook ({ image, look, maxEdge, seed = 0.5, isMirrored = false }) {
    const settings = { look, maxEdge, seed, isMirrored }
    const base64 = await page.evaluate(renderInPage, { imageBase64: image.toString('base64'), settings })
    return Buffer.from(base64, 'base64')
  }
}
