import assert from 'node:assert/strict'

import { LOOK_IDS, LOOKS } from '#shared/looks/catalog.js'
import {
  getShutter, selectLook, takeShot, waitForAllSent, waitForShotsLeft, waitForShutter
} from '#test/e2e/support/guest-driver.js'
import { openLiveEvent } from '#test/e2e/support/guest-scenes.js'
import { BYTES_PER_KB, getMedian } from './statistics.js'

const SHOT_COUNT = 11
const SCENES = ['portrait', 'night-lights', 'dogs', 'stream']
// Chromium's fake camera crops a portrait feed of this size, and delivers a landscape one whole.
const FULL_CAMERA_SIZE = { width: 2048, height: 1536 }

// Times run from the tap's input event until the frame that has the change has been painted.
function recordShutterTimes () {
  const counter = document.querySelector('[aria-label="Shots left"]')
  window.shutterTimes = { inputDelayMs: [], blinkMs: [], counterMs: [] }

  function recordWhen ({ hasChanged, tapTime, samples }) {
    window.requestAnimationFrame(() => {
      if (hasChanged()) setTimeout(() => samples.push(performance.now() - tapTime))
      else recordWhen({ hasChanged, tapTime, samples })
    })
  }

  document.addEventListener('click', ({ timeStamp: tapTime }) => {
    const { inputDelayMs, blinkMs, counterMs } = window.shutterTimes
    inputDelayMs.push(performance.now() - tapTime)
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
  const { inputDelayMs, blinkMs, counterMs } = await page.evaluate(() => window.shutterTimes)

  return [
    { name: `Tap to viewfinder blink, median of ${SHOT_COUNT}`, value: getMedian(blinkMs), unit: 'ms', limit: 100 },
    // Without a GPU, the viewfinder's software rendering blocks the main thread and delays input.
    { name: '  of which input delay', value: getMedian(inputDelayMs), unit: 'ms' },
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
  const { rows } = await environment.server.database.query('SELECT bytes, width FROM photos')
  assert.deepEqual(new Set(rows.map(row => row.width)), new Set([FULL_CAMERA_SIZE.width]))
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
