// One camera track, playing in a video element.

import { MAX_PHOTO_EDGE } from '#shared/looks/geometry.js'

const ERROR_KINDS_BY_NAME = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
  NotSupportedError: 'unsupported'
}

export function getErrorKind (error) {
  return ERROR_KINDS_BY_NAME[error.name] ?? 'busy'
}

export function isCameraSupported () {
  const hasFrameCallback = 'requestVideoFrameCallback' in window.HTMLVideoElement.prototype
  return Boolean(navigator.mediaDevices?.getUserMedia) && hasFrameCallback
}

// iOS delivers frames only to an inline, muted video that is in the document and not display: none.
function createVideoElement () {
  const video = document.createElement('video')
  Object.assign(video, { muted: true, autoplay: true, playsInline: true })
  video.setAttribute('aria-hidden', 'true')
  video.style.cssText = 'position:fixed;top:0;left:0;width:1px;height:1px;opacity:0.01;pointer-events:none'
  return video
}

// `onFrame` is called for each new frame, and `onInterruption` when the track is muted or ends.
export function createVideoSource ({ onFrame, onInterruption }) {
  const video = createVideoElement()
  let track = null
  let frameCallbackId
  let openCount = 0

  const isLive = () => track?.readyState === 'live' && !track.muted

  function handleFrame () {
    frameCallbackId = video.requestVideoFrameCallback(handleFrame)
    if (isLive() && video.videoWidth > 0) onFrame()
  }

  // A refused or interrupted play() shows as missing frames, which the caller watches for.
  function play () {
    if (track) video.play().catch(() => {})
  }

  function close () {
    openCount += 1
    if (!track) return
    track.stop()
    track = null
    video.cancelVideoFrameCallback(frameCallbackId)
    video.srcObject = null
    video.remove()
  }

  return {
    video,
    isLive,
    play,
    close,
    hasEnded: () => track?.readyState === 'ended',
    hasTorch: () => Boolean(track?.getCapabilities?.().torch),
    getFacingMode: () => track?.getSettings().facingMode,
    setTorch: isOn => track.applyConstraints({ advanced: [{ torch: isOn }] }),

    async open (facingMode) {
      // Android cannot open a camera while another one runs.
      close()
      const thisOpenCount = openCount
      // Sizes are landscape whichever way the phone is held. Only `ideal` never rejects.
      const stream = await navigator.mediaDevices.getUserMedia({
        video: {
          facingMode: { ideal: facingMode },
          width: { ideal: MAX_PHOTO_EDGE },
          height: { ideal: MAX_PHOTO_EDGE * 3 / 4 }
        }
      })
      const [newTrack] = stream.getVideoTracks()
      if (thisOpenCount !== openCount) return newTrack.stop()

      track = newTrack
      track.addEventListener('mute', onInterruption)
      track.addEventListener('ended', onInterruption)
      video.srcObject = stream
      document.body.append(video)
      frameCallbackId = video.requestVideoFrameCallback(handleFrame)
      play()
    }
  }
}
