import {
  getViewer, openRoll, openViewer, waitForHeading, waitForSharpAlbum
} from '../e2e/support/guest-driver.js'
import {
  addShareSheet, LANDSCAPE, LONG_EVENT_NAME, openLargeAlbum, openLiveEvent, openRevealedEvent,
  USER_AGENTS
} from '../e2e/support/guest-scenes.js'

const ALBUM = { rules: { name: 'Picos weekend' }, photoCount: 6, otherPhotoCount: 13 }
const LONG_NAMES = { rules: { name: LONG_EVENT_NAME }, otherGuestName: 'Maximiliana Wolfeschlegelstein' }

async function openAlbum (environment, options) {
  const { page } = await openRevealedEvent(environment, { ...ALBUM, ...options })
  await waitForSharpAlbum(page)
  return page
}

async function openAlbumViewer (environment, options) {
  const page = await openAlbum(environment, { photoCount: 1, otherPhotoCount: 12, ...options })
  await openViewer(page, 3)
  await getViewer(page).getByRole('button', { name: 'Save', disabled: false }).waitFor()
  return page
}

// An init script: holds every blurred cover 1.4 s into the reveal.
function freezeReveal () {
  setInterval(() => {
    for (const animation of document.getAnimations()) {
      if (animation.animationName !== 'photo-reveal') continue
      animation.pause()
      animation.currentTime = 1400
      animation.effect.target.onanimationend = event => event.stopPropagation()
    }
  }, 50)
}

async function revealWithRoute (environment, handler) {
  const { event, page } = await openLiveEvent(environment, { rules: ALBUM.rules })
  await page.route(/\/photos\?(?!.*guest_id)/, handler)
  await environment.server.revealEvent(event)
  return page
}

export const scenarios = {
  album: environment => openAlbum(environment),

  'album-landscape': environment => openAlbum(environment, { contextOptions: LANDSCAPE }),

  'album-long-names': environment => openAlbum(environment, LONG_NAMES),

  async 'album-long' (environment) {
    const { page } = await openLargeAlbum(environment, { guestCount: 40, extraHourCount: 2 })
    await waitForSharpAlbum(page)
    await page.getByLabel('Jump to a time').selectOption({ index: 1 })
    return page
  },

  async 'album-revealing' (environment) {
    const { page } = await openRevealedEvent(environment, { ...ALBUM, initScript: freezeReveal })
    await page.locator('.photo-tile-loaded').nth(8).waitFor()
    return page
  },

  async 'album-my-roll' (environment) {
    const page = await openAlbum(environment, { photoCount: 3 })
    await page.getByRole('radio', { name: 'My roll' }).check()
    return page
  },

  async 'album-instant' (environment) {
    const { page } = await openLiveEvent(environment, { rules: { reveal_mode: 'instant' }, photoCount: 5 })
    await openRoll(page)
    await waitForSharpAlbum(page)
    return page
  },

  async 'album-offline' (environment) {
    const page = await openAlbum(environment)
    await page.context().setOffline(true)
    await page.getByText('Reconnecting').waitFor()
    return page
  },

  async 'album-empty' (environment) {
    const { page } = await openRevealedEvent(environment, { photoCount: 0, otherPhotoCount: 0 })
    await waitForHeading(page, 'No photos here')
    return page
  },

  async 'album-loading' (environment) {
    const page = await revealWithRoute(environment, () => {})
    await page.getByRole('status', { name: 'Loading the album' }).waitFor()
    return page
  },

  async 'album-error' (environment) {
    const page = await revealWithRoute(environment, route => route.abort())
    await waitForHeading(page, 'The album didn’t load')
    return page
  },

  async 'album-private' (environment) {
    const rules = { ...ALBUM.rules, visibility: 'host_only' }
    const { page } = await openRevealedEvent(environment, { rules })
    await waitForHeading(page, 'The host is keeping this album private')
    return page
  },

  viewer: environment => openAlbumViewer(environment, {
    initScript: addShareSheet, contextOptions: { userAgent: USER_AGENTS.safari }
  }),

  'viewer-long-names': environment => openAlbumViewer(environment, { ...LONG_NAMES, initScript: addShareSheet }),

  'viewer-landscape': environment => openAlbumViewer(environment, { contextOptions: LANDSCAPE }),

  async 'viewer-offline' (environment) {
    const page = await openAlbum(environment)
    await page.context().setOffline(true)
    await openViewer(page, 2)
    await page.getByText('The full-size photo didn’t load.').waitFor()
    return page
  },

  async 'viewer-report' (environment) {
    const page = await openAlbumViewer(environment)
    await page.getByRole('button', { name: 'Report photo' }).click()
    await waitForHeading(page, 'Report this photo?')
    return page
  }
}
