// Renders the look samples in src/shared/looks/samples/ with the real shader.
// Run it after a change to the shader or a film stock. It needs Chromium.

import { mkdir, readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { LOOK_IDS } from '#shared/looks/catalog.js'
import { launchBrowser } from '#test/e2e/support/browser.js'
import { openLookRenderer } from './look-rendering.js'

const PHOTO_DIRECTORY = new URL('../server/dev/photos/', import.meta.url)
const OUTPUT_DIRECTORY = new URL('../src/shared/looks/samples/', import.meta.url)
const RENDER_SIZE = { width: 1020, height: 1360 }

// The sunset is part of the guest page's first load, so it is the smaller.
const SAMPLES = [
  { photo: 'sunset', width: 240, quality: 62 },
  { photo: 'dogs', width: 360, quality: 75 }
]

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
const browser = await launchBrowser()
try {
  const renderLook = await openLookRenderer(browser)
  for (const { photo, width, quality } of SAMPLES) {
    const original = await readFile(new URL(`${photo}.jpg`, PHOTO_DIRECTORY))
    const image = await sharp(original).resize(RENDER_SIZE).png().toBuffer()
    for (const look of LOOK_IDS) {
      const rendered = await renderLook({ image, look, maxEdge: RENDER_SIZE.height })
      const outputPath = fileURLToPath(new URL(`${photo}-${look}.webp`, OUTPUT_DIRECTORY))
      const { size } = await sharp(rendered).resize({ width }).webp({ quality, effort: 6 }).toFile(outputPath)
      console.log(`${photo}-${look}.webp: ${size} bytes`)
    }
  }
} finally {
  await browser.close()
}
