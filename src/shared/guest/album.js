// The shared album of a guest session: every page, synchronised whenever the session refetches.

import { summarizeAlbum, syncAlbum } from '../album-sync.js'
import { createTimer, systemClock } from '../clock.js'
import { createRetryTimer } from '../retry-timer.js'
import { createStore } from '../store.js'

const CACHE_KEY = 'album'
const FIRST_PAGE_SIZE = 90
const PAGE_SIZE = 500

// In an instant album every guest's shot invalidates, so a long download delays the next one.
const RELOAD_DELAY_MS_PER_PHOTO = 2

const EMPTY_ALBUM = { status: 'loading', photos: [], totalCount: 0 }

export function createGuestAlbum ({ session, clock = systemClock, random = Math.random }) {
  const store = createStore(EMPTY_ALBUM)
  const retryTimer = createRetryTimer({ clock, random })
  const reloadTimer = createTimer(clock)
  let album
  let unsubscribe = null
  let currentLoad = null
  let loadedFetchCount = null

  function publish (nextAlbum) {
    album = nextAlbum
    const { photos, totalCount } = summarizeAlbum(album)
    store.update({ status: 'ready', photos, totalCount })
  }

  async function loadCachedPage (isCurrent) {
    const cachedPage = await session.storage.readValue(CACHE_KEY).catch(() => null)
    if (cachedPage && isCurrent()) publish({ pages: [cachedPage] })
  }

  // Returns the number of photos downloaded.
  async function loadPages (isCurrent) {
    const eventId = session.getSnapshot().event.id
    let downloadedCount = 0

    async function fetchPage (cursor) {
      const limit = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE
      const page = await session.api.listPhotos({ eventId, cursor, limit })
      if (!isCurrent()) throw new Error('the album load was cancelled')
      if (!cursor) session.storage.writeValue(CACHE_KEY, page).catch(() => {})
      downloadedCount += page.photos.length
      return page
    }

    publish(await syncAlbum({ cached: album, fetchPage, onProgress: publish }))
    return downloadedCount
  }

  async function load () {
    const thisLoad = {}
    const isCurrent = () => currentLoad === thisLoad
    currentLoad = thisLoad
    loadedFetchCount = session.getSnapshot().fetchCount

    try {
      if (store.getSnapshot().status === 'loading') await loadCachedPage(isCurrent)
      const downloadedCount = await loadPages(isCurrent)
      if (!isCurrent()) return
      retryTimer.reset()
      reloadTimer.start(finishLoad, downloadedCount * RELOAD_DELAY_MS_PER_PHOTO)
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
      album = undefined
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
