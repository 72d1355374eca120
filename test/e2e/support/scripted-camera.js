// An init script that replaces the camera with one that a test controls as `window.scriptedCamera`.
// Each fault affects the open track only, so reopening the camera recovers, as on a phone.

export function installScriptedCamera () {
  const camera = { tracks: [], isTorchOn: false, brokenFacingMode: null }
  window.scriptedCamera = camera

  Object.defineProperty(navigator, 'mediaDevices', { value: { getUserMedia } })

  async function getUserMedia (constraints) {
    if (camera.tracks.some(track => track.readyState === 'live')) {
      throw new DOMException('another camera is running', 'NotReadableError')
    }
    const facingMode = constraints.video.facingMode.ideal
    if (facingMode === camera.brokenFacingMode) throw new DOMException('', 'NotReadableError')

    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 })
    const context = canvas.getContext('2d')
    let color = '#c0392b'
    const frameTimer = setInterval(() => {
      context.fillStyle = color
      context.fillRect(0, 0, canvas.width, canvas.height)
    }, 100)

    const stream = canvas.captureStream()
    const [track] = stream.getVideoTracks()
    track.getSettings = () => ({ facingMode })
    track.getCapabilities = () => ({ torch: facingMode === 'environment' })
    track.applyConstraints = async ({ advanced }) => { camera.isTorchOn = advanced[0].torch }
    camera.tracks.push(track)

    Object.assign(camera, {
      freeze: () => clearInterval(frameTimer),
      turnBlack: () => { color = '#000000' },
      rotate: () => Object.assign(canvas, { width: 640, height: 480 }),
      end () {
        track.stop()
        track.dispatchEvent(new Event('ended'))
      },
      mute () {
        color = '#000000'
        Object.defineProperty(track, 'muted', { value: true })
        track.dispatchEvent(new Event('mute'))
      }
    })
    return stream
  }
}

export function setPageHidden (page, isHidden) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, isHidden)
}
