// The shared album of a guest session: every page, reloaded whenever the session refetches.

import { createTimer, systemClock } from '../clock.js'
import { createStore } from '../store.js'
import { createRetryTimer } from './retry-timer.js'

const CACHE_KEY = 'album'
const FIRST_PAGE_SIZE = 90
const PAGE_SIZE = 500

// In an instant album every guest's shot invalidates, so a long album reloads less often.
const RELOAD_DELAY_MS_PER_PHOTO = 2

const EMPTY_ALBUM = { status: 'loading', photos: [], totalCount: 0 }

export function createGuestAlbum ({ session, clock = systemClock, random = Math.random }) {
  const store = createStore(EMPTY_ALBUM)
  const retryTimer = createRetryTimer({ clock, random })
  const reloadTimer = createTimer(clock)
  let unsubscribe = null
  let currentLoad = null
  let loadedFetchCount = null

  async function loadCachedPage (isCurrent) {
    const cachedPage = await session.storage.readValue(CACHE_KEY).catch(() => null)
    if (cachedPage && isCurrent()) store.update({ status: 'ready', ...cachedPage })
  }

  async function loadPages (isCurrent) {
    const eventId = session.getSnapshot().event.id
    let photos = []
    let cursor

    do {
      const limit = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE
      const page = await session.api.listPhotos({ eventId, cursor, limit })
      if (!isCurrent()) return
      const totalCount = page.total_count
      if (!cursor) session.storage.writeValue(CACHE_KEY, { photos: page.photos, totalCount }).catch(() => {})
      photos = photos.concat(page.photos)
      cursor = page.next_cursor

      // A partial list never replaces a longer one, which would move the scroll position.
      if (!cursor || photos.length >= store.getSnapshot().photos.length) {
        store.update({ status: 'ready', photos, totalCount })
      }
    } while (cursor)
  }

  async function load () {
    const thisLoad = {}
    const isCurrent = () => currentLoad === thisLoad
    currentLoad = thisLoad
    loadedFetchCount = session.getSnapshot().fetchCount

    try {
      if (store.getSnapshot().status === 'loading') await loadCachedPage(isCurrent)
      await loadPages(isCurrent)
      if (!isCurrent()) return
      retryTimer.reset()
      reloadTimer.start(finishLoad, store.getSnapshot().totalCount * RELOAD_DELAY_MS_PER_PHOTO)
    } catch (error) {
      if (!isCurrent()) return
      if (store.getSnapshot().status === 'loading') store.update({ status: 'error' })
      retryTimer.schedule(() => { if (!currentLoad) load() }, error)
      finishLoad()
    }
  }

  function finishLoad () {
    currentLoad = null
    followSession()
  }

  function cancelLoad () {
    currentLoad = null
    loadedFetchCount = null
    retryTimer.reset()
    reloadTimer.cancel()
  }

  function followSession () {
    const { albumAccess, fetchCount } = session.getSnapshot()
    if (albumAccess !== 'open') {
      cancelLoad()
      store.update(EMPTY_ALBUM)
    } else if (!currentLoad && fetchCount !== loadedFetchCount) {
      load()
    }
  }

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,

    start () {
      if (unsubscribe) return
      unsubscribe = session.subscribe(followSession)
      session.telemetry.report('album_opened')
      followSession()
    },

    stop () {
      unsubscribe?.()
      unsubscribe = null
      cancelLoad()
    }
  }
}
