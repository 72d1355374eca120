import { LOOK_IDS, LOOKS } from '#shared/looks/catalog.js'
import {
  getShutter, selectLook, takeShot, waitForAllSent, waitForShotsLeft, waitForShutter
} from '#test/e2e/support/guest-driver.js'
import { openLiveEvent } from '#test/e2e/support/guest-scenes.js'
import { BYTES_PER_KB, getMedian } from './statistics.js'

const SHOT_COUNT = 11
const SCENES = ['portrait', 'night-lights', 'dogs', 'stream']
const FULL_CAMERA_SIZE = { width: 1536, height: 2048 }

// Times run from the tap's input event until the frame that has the change has been painted.
function recordShutterTimes () {
  const counter = document.querySelector('[aria-label="Shots left"]')
  window.shutterTimes = { blinkMs: [], counterMs: [] }

  function recordWhen ({ hasChanged, tapTime, samples }) {
    window.requestAnimationFrame(() => {
      if (hasChanged()) setTimeout(() => samples.push(performance.now() - tapTime))
      else recordWhen({ hasChanged, tapTime, samples })
    })
  }

  document.addEventListener('click', ({ timeStamp: tapTime }) => {
    const { blinkMs, counterMs } = window.shutterTimes
    const previousBlink = document.querySelector('.viewfinder-blink')
    const previousCount = counter.textContent
    const hasBlinked = () => document.querySelector('.viewfinder-blink') !== previousBlink
    recordWhen({ hasChanged: hasBlinked, tapTime, samples: blinkMs })
    recordWhen({ hasChanged: () => counter.textContent !== previousCount, tapTime, samples: counterMs })
  }, { capture: true })
}

export async function measureShutter (environment) {
  const { event, page } = await openLiveEvent(environment, { rules: { default_look: 'retro' } })
  await waitForShutter(page)
  await page.evaluate(recordShutterTimes)
  for (let shotNumber = 1; shotNumber <= SHOT_COUNT; shotNumber++) {
    await getShutter(page).tap()
    await waitForShotsLeft(page, event.shots_per_guest - shotNumber)
    await waitForAllSent(page)
  }
  const { blinkMs, counterMs } = await page.evaluate(() => window.shutterTimes)

  return [
    { name: `Tap to viewfinder blink, median of ${SHOT_COUNT}`, value: getMedian(blinkMs), unit: 'ms', limit: 100 },
    { name: 'Tap to stored shot and counter, median', value: getMedian(counterMs), unit: 'ms' }
  ]
}

export async function measurePhotoSize (environment) {
  for (const cameraPhoto of SCENES) {
    const { page } = await openLiveEvent(environment, { cameraPhoto, cameraSize: FULL_CAMERA_SIZE })
    for (const look of LOOK_IDS) {
      await selectLook(page, LOOKS[look].label)
      await takeShot(page)
    }
    await waitForAllSent(page)
    await page.close()
  }
  const { rows } = await environment.server.database.query('SELECT bytes FROM photos')
  const sizesKb = rows.map(row => row.bytes / BYTES_PER_KB)

  return [
    {
      name: `2048 px photo, median of ${SCENES.length} scenes × ${LOOK_IDS.length} looks`,
      value: getMedian(sizesKb),
      unit: 'KB',
      limit: 700
    },
    { name: '2048 px photo, largest', value: Math.max(...sizesKb), unit: 'KB' }
  ]
}
