// Operates the app's album as a host does, with real touch events for the viewer's gestures.

const TOUCH_STEP_COUNT = 8

export const MAX_BLURRED_WIDTH = 32

export function openAlbum ({ openApp, event, query = '', ...options }) {
  return openApp({ token: event.host.token, path: `/events/${event.id}/album${query}`, ...options })
}

export function getTiles (app) {
  return app.getByRole('button', { name: /^(Blurred photo|Photo) by / })
}

/** Resolves to the pixel widths of the loaded images, once `count` are at least `minWidth` wide. */
export async function waitForImages (app, { count, minWidth = 1 }) {
  const widths = await app.waitForFunction(({ count, minWidth }) => {
    const images = document.querySelectorAll('[data-testid="active-screen"] img')
    const loadedWidths = [...images].map(image => image.naturalWidth).filter(Boolean)
    return loadedWidths.filter(width => width >= minWidth).length >= count && loadedWidths
  }, { count, minWidth })
  return widths.jsonValue()
}

/** Moves one finger along each `{ from: [x, y], to: [x, y] }`, all at the same time. */
export async function dragFingers (app, paths) {
  const session = await app.context().newCDPSession(app)
  const getPoints = progress => paths.map(({ from, to }, id) => ({
    id,
    x: from[0] + (to[0] - from[0]) * progress,
    y: from[1] + (to[1] - from[1]) * progress
  }))

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) })
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    const touchPoints = getPoints(step / TOUCH_STEP_COUNT)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await session.detach()
}

export function swipeLeft (app) {
  return dragFingers(app, [{ from: [340, 380], to: [40, 380] }])
}

/** Scrolls the list that holds the tiles. */
export function scrollGrid (app, top) {
  return getTiles(app).first().evaluate((tile, top) => {
    let list = tile
    while (window.getComputedStyle(list).overflowY !== 'auto') list = list.parentElement
    list.scrollTop = top
  }, top)
}
