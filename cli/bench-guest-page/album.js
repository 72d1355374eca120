import { getAlbumPhotos, waitForSharpAlbum } from '#test/e2e/support/guest-driver.js'
import { openLargeAlbum } from '#test/e2e/support/guest-scenes.js'
import { getMedian, getPercentile } from './statistics.js'

// 40 px a frame is a brisk fling: 2,400 px a second at 60 Hz.
const SCROLL = { frameCount: 600, pixelsPerFrame: 40 }

async function recordScrollFrames ({ frameCount, pixelsPerFrame }) {
  const waitForFrame = () => new Promise(resolve => window.requestAnimationFrame(resolve))
  window.scrollTo(0, document.body.scrollHeight / 2)
  const intervalsMs = []
  let previousTime = await waitForFrame()
  for (let index = 0; index < frameCount; index++) {
    window.scrollBy(0, pixelsPerFrame)
    const time = await waitForFrame()
    intervalsMs.push(time - previousTime)
    previousTime = time
  }
  return intervalsMs
}

export async function measureAlbum (environment) {
  const { page } = await openLargeAlbum(environment, { guestCount: 300 })
  await getAlbumPhotos(page).first().waitFor()
  const firstTilesMs = await page.evaluate(() => performance.now())
  await waitForSharpAlbum(page)
  await page.waitForFunction(() => {
    window.scrollTo(0, document.body.scrollHeight)
    return document.querySelector('[aria-label^="Photo 9600 by"]')
  })
  const intervalsMs = await page.evaluate(recordScrollFrames, SCROLL)

  return [
    { name: '9,600 photos: navigation to the first tiles', value: firstTilesMs, unit: 'ms' },
    { name: '9,600 photos: frame interval while scrolling, median', value: getMedian(intervalsMs), unit: 'ms', limit: 17 },
    { name: '9,600 photos: frame interval, 95th percentile', value: getPercentile(intervalsMs, 95), unit: 'ms' },
    { name: '9,600 photos: tiles in the document', value: await getAlbumPhotos(page).count(), unit: 'tiles' }
  ]
}
