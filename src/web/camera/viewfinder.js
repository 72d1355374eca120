// Shows the video with a look, and renders the photo from the same frame with the same shader.

import { MAX_PHOTO_EDGE } from '#shared/looks/geometry.js'
import { createLookRenderer } from './look-renderer.js'
import { copyToCanvas } from './photo-encoder.js'

const MAX_PREVIEW_EDGE = 1080

export function createViewfinder ({ video }) {
  let renderer = null
  let container = null
  let seed = Math.random()

  // iOS may never restore a lost context, so a new canvas replaces it. Throws without WebGL.
  function ensureRenderer () {
    if (renderer && !renderer.isContextLost()) return
    renderer?.canvas.remove()
    renderer = createLookRenderer()
    renderer.canvas.style.cssText = 'position:absolute;inset:0;width:100%;height:100%;object-fit:contain'
    container?.prepend(renderer.canvas)
  }

  function loadFrame () {
    ensureRenderer()
    renderer.setFrame({ source: video, frameWidth: video.videoWidth, frameHeight: video.videoHeight })
  }

  function drawPreview (settings) {
    if (!container) return
    const displayEdge = Math.max(container.clientWidth, container.clientHeight) * window.devicePixelRatio
    const maxEdge = Math.min(MAX_PREVIEW_EDGE, displayEdge)
    if (maxEdge > 0) renderer.draw({ ...settings, seed, maxEdge })
  }

  return {
    ensureRenderer,

    attach (element) {
      container = element
      if (renderer) container.prepend(renderer.canvas)
      return () => {
        if (container !== element) return
        container = null
        renderer?.canvas.remove()
      }
    },

    showFrame (settings) {
      if (!container) return
      loadFrame()
      drawPreview(settings)
    },

    // The canvas is back at its preview size before the task ends, so the photo is never painted.
    renderPhoto (settings) {
      loadFrame()
      renderer.draw({ ...settings, seed, maxEdge: MAX_PHOTO_EDGE })
      const { canvas } = renderer
      const photoCanvas = copyToCanvas({ source: canvas, width: canvas.width, height: canvas.height })
      if (renderer.isContextLost()) throw new Error('the WebGL context was lost while rendering the photo')
      seed = Math.random()
      drawPreview(settings)
      return photoCanvas
    }
  }
}
