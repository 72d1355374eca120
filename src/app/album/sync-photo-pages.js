// Keeps a whole album in the cache without downloading all of it after every shot.
//
// New shots sort near the end, so only the last pages are fetched again. The server's `total_count`
// shows whether anything changed before them; if so, the next attempt starts earlier.

const REFETCH_PAGE_COUNTS = [1, 4]

// An insertion and a deletion in the kept pages leave the count unchanged. This bounds how long
// that can go unnoticed.
const FULL_SYNC_INTERVAL_MS = 10 * 60_000

/**
 * @param {object} options
 * @param {{ pages: object[], fullSyncAt: number }} [options.cached]
 * @param {(cursor: string | null) => Promise<object>} options.fetchPage
 * @param {(album: object) => void} options.onProgress Gets each partial album worth showing.
 * @param {number} options.now
 */
export async function syncPhotoPages ({ cached, fetchPage, onProgress, now }) {
  if (cached && isAlbumComplete(cached) && now - cached.fullSyncAt < FULL_SYNC_INTERVAL_MS) {
    for (const pageCount of REFETCH_PAGE_COUNTS.filter(count => count < cached.pages.length)) {
      const pages = await fetchRemainingPages({ keptPages: cached.pages.slice(0, -pageCount), fetchPage })
      if (isConsistent(pages)) return { ...cached, pages }
    }
  }

  const pages = await fetchRemainingPages({
    keptPages: [],
    fetchPage,
    onPage (fetchedPages) {
      const partialPages = completeFromCache({ fetchedPages, cachedPages: cached?.pages ?? [] })
      onProgress({ pages: partialPages, fullSyncAt: 0 })
    }
  })
  return { pages, fullSyncAt: now }
}

export function isAlbumComplete (album) {
  return album.pages.at(-1).next_cursor === null
}

export function removePhoto ({ album, photoId }) {
  const pages = album.pages.map(page => ({
    ...page,
    photos: page.photos.filter(photo => photo.id !== photoId)
  }))
  return { ...album, pages }
}

async function fetchRemainingPages ({ keptPages, fetchPage, onPage }) {
  let pages = keptPages
  do {
    pages = [...pages, await fetchPage(pages.at(-1)?.next_cursor ?? null)]
    if (pages.at(-1).next_cursor !== null) onPage?.(pages)
  } while (pages.at(-1).next_cursor !== null)
  return pages
}

// The reveal changes every photo's URLs, but not the count.
function isConsistent (pages) {
  const photos = pages.flatMap(page => page.photos)
  const lockStates = new Set(photos.map(photo => photo.thumbnail_url === null))
  return photos.length === pages.at(-1).total_count &&
    pages.at(-1).photos.length > 0 &&
    lockStates.size === 1
}

// While a full sync runs, cached photos stand in for the pages to come, so the grid never shrinks
// under the reader.
function completeFromCache ({ fetchedPages, cachedPages }) {
  const lastPage = fetchedPages.at(-1)
  const lastPhoto = lastPage.photos.at(-1)
  const laterPhotos = cachedPages.flatMap(page => page.photos).filter(photo => isAfter(photo, lastPhoto))
  return [...fetchedPages, { ...lastPage, photos: laterPhotos }]
}

function isAfter (photo, other) {
  return photo.taken_at === other.taken_at ? photo.id > other.id : photo.taken_at > other.taken_at
}
