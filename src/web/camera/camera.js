// The camera's state. It is `ready` only while frames advance, because a track's own flags can
// report a camera as live after a lock or a call has frozen it.

import { createStore } from '#shared/store.js'
import { encodePhoto, isFrameBlack } from './photo-encoder.js'
import { createVideoSource, getErrorKind, isCameraSupported } from './video-source.js'
import { createViewfinder } from './viewfinder.js'

// The watchdog counts ticks, not time, so that a busy main thread does not look like a freeze.
const WATCHDOG_INTERVAL_MS = 400
const TICKS_UNTIL_FROZEN = 3
const TICKS_UNTIL_RESTART = 10
const MAX_RESTART_COUNT = 2

// getUserMedia never settles in some in-app browsers, or when the prompt is ignored.
const PERMISSION_TIMEOUT_MS = 30_000

// Long enough for the front camera's exposure to follow the lit screen.
const SCREEN_FLASH_MS = 450

const PAINT_TIMEOUT_MS = 100

// The timeout covers a page that is hidden right after the tap, and so never paints.
function waitForPaint () {
  return new Promise(resolve => {
    window.requestAnimationFrame(() => setTimeout(resolve))
    setTimeout(resolve, PAINT_TIMEOUT_MS)
  })
}

export function createCamera ({ telemetry }) {
  const store = createStore({
    status: 'idle',
    errorKind: null,
    isSelfie: false,
    hasFlash: false,
    isFlashOn: false,
    isScreenFlashing: false,
    isLandscape: false
  })
  const source = createVideoSource({ onFrame: handleFrame, onInterruption: handleInterruption })
  const viewfinder = createViewfinder({ video: source.video })
  let look = 'normal'
  let facingMode = 'environment'
  let lastWorkingFacingMode = facingMode
  let pendingOpen = null
  let watchdog
  let ticksWithoutFrame = 0
  let restartCount = 0
  let isAttached = false

  const getStatus = () => store.getSnapshot().status
  const getRenderSettings = () => ({ look, isMirrored: store.getSnapshot().isSelfie })

  function release () {
    pendingOpen = null
    clearInterval(watchdog)
    source.close()
  }

  function showError (errorKind, error) {
    store.update({ status: 'error', errorKind })
    telemetry.reportError('camera_failed', `${errorKind}: ${error}`)
  }

  function releaseWithError (errorKind, error) {
    release()
    showError(errorKind, error)
  }

  async function openCamera () {
    release()
    if (!isCameraSupported()) return showError('unsupported', 'the browser has no camera API')
    const thisOpen = {}
    const isCurrent = () => pendingOpen === thisOpen
    pendingOpen = thisOpen
    store.update({ status: 'starting', errorKind: null })

    // The request stays open after the timeout, so a late "Allow" still starts the camera.
    const permissionTimer = setTimeout(() => {
      if (isCurrent()) showError('denied', `getUserMedia did not settle in ${PERMISSION_TIMEOUT_MS} ms`)
    }, PERMISSION_TIMEOUT_MS)
    try {
      await source.open(facingMode)
    } catch (error) {
      if (isCurrent()) releaseWithError(getErrorKind(error), error)
    }
    clearTimeout(permissionTimer)
    if (!isCurrent()) return

    pendingOpen = null
    ticksWithoutFrame = 0
    watchdog = setInterval(checkFrames, WATCHDOG_INTERVAL_MS)
    store.update({ isSelfie: (source.getFacingMode() || facingMode) === 'user' })
  }

  function restartCamera () {
    restartCount += 1
    if (restartCount <= MAX_RESTART_COUNT) openCamera()
    else releaseWithError('busy', `no frame arrived after ${MAX_RESTART_COUNT} restarts`)
  }

  function checkFrames () {
    if (document.hidden) return
    ticksWithoutFrame += 1
    if (source.hasEnded() || ticksWithoutFrame >= TICKS_UNTIL_RESTART) {
      restartCamera()
    } else if (ticksWithoutFrame >= TICKS_UNTIL_FROZEN) {
      store.update({ status: 'starting' })
      source.play()
    }
  }

  function handleInterruption () {
    if (getStatus() === 'ready') store.update({ status: 'starting' })
  }

  function handleFrame () {
    ticksWithoutFrame = 0
    restartCount = 0
    lastWorkingFacingMode = facingMode
    try {
      viewfinder.ensureRenderer()
      viewfinder.showFrame(getRenderSettings())
    } catch (error) {
      return releaseWithError('graphics', error)
    }
    // Android reports the torch only once frames flow.
    if (getStatus() !== 'ready') applyFlash()
    const isLandscape = source.video.videoWidth > source.video.videoHeight
    store.update({ status: 'ready', errorKind: null, isLandscape })
  }

  function handleVisibilityChange () {
    if (document.hidden) return handleInterruption()
    ticksWithoutFrame = 0
    source.play()
    // The guest may be back from the settings, a call or another camera app.
    if (getStatus() === 'error' && !pendingOpen) start()
  }

  function applyFlash () {
    const { isSelfie, isFlashOn } = store.getSnapshot()
    const hasTorch = source.hasTorch()
    store.update({ hasFlash: isSelfie || hasTorch })
    const isTorchOn = isFlashOn && !isSelfie && isAttached
    if (hasTorch) source.setTorch(isTorchOn).catch(() => store.update({ isFlashOn: false }))
  }

  // The stream outlives the viewfinder, but the torch goes out while the guest is on another page.
  function attach (element) {
    const detachViewfinder = viewfinder.attach(element)
    isAttached = true
    applyFlash()
    return () => {
      detachViewfinder()
      isAttached = false
      applyFlash()
    }
  }

  function waitUntilStarted () {
    return new Promise(resolve => {
      const unsubscribe = store.subscribe(checkStatus)
      function checkStatus () {
        if (getStatus() === 'starting') return
        unsubscribe()
        resolve(getStatus() === 'ready')
      }
      checkStatus()
    })
  }

  // Resolves true once frames arrive, and false when the snapshot has an `errorKind`.
  function start () {
    document.addEventListener('visibilitychange', handleVisibilityChange)
    if (getStatus() === 'idle' || getStatus() === 'error') {
      // The error page has no switch, so a camera that never opened must not be the one to retry.
      facingMode = lastWorkingFacingMode
      restartCount = 0
      openCamera()
    }
    return waitUntilStarted()
  }

  async function renderPhoto (settings) {
    // The shutter's feedback paints first, because the full-size draw blocks the main thread.
    await waitForPaint()
    if (getStatus() !== 'ready' || !source.isLive()) throw new Error('the camera is not delivering frames')
    if (isFrameBlack(source.video)) {
      openCamera()
      throw new Error('the camera delivered a black frame')
    }
    return viewfinder.renderPhoto(settings)
  }

  async function renderPhotoWithScreenFlash (settings) {
    store.update({ isScreenFlashing: true })
    try {
      await new Promise(resolve => setTimeout(resolve, SCREEN_FLASH_MS))
      return await renderPhoto(settings)
    } finally {
      store.update({ isScreenFlashing: false })
    }
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,
    attach,
    start,

    stop () {
      document.removeEventListener('visibilitychange', handleVisibilityChange)
      release()
      store.update({ status: 'idle', errorKind: null })
    },

    setLook (nextLook) {
      look = nextLook
    },

    switchFacing () {
      if (pendingOpen) return
      facingMode = facingMode === 'user' ? 'environment' : 'user'
      restartCount = 0
      openCamera()
    },

    toggleFlash () {
      store.update({ isFlashOn: !store.getSnapshot().isFlashOn })
      applyFlash()
    },

    async capture () {
      const { isSelfie, isFlashOn } = store.getSnapshot()
      const render = isSelfie && isFlashOn ? renderPhotoWithScreenFlash : renderPhoto
      const photoCanvas = await render(getRenderSettings())
      return { ...await encodePhoto(photoCanvas), isSelfie }
    }
  }
}
