// Keeps a copy of an album equal to the server's without downloading all of it after every shot.
//
// An album is `{ pages }`, the responses of GET /events/:id/photos in order. New shots sort near the
// end, so only the last pages are fetched again. The result is exact: an unchanged `removed_count`
// proves that every kept photo is still in the album, and `total_count` then that none is missing.

const REFETCH_PAGE_COUNTS = [1, 4]

/**
 * @param {object} options
 * @param {{ pages: object[] }} [options.cached]
 * @param {(cursor?: string) => Promise<object>} options.fetchPage
 * @param {(album: { pages: object[] }) => void} options.onProgress Gets the partial albums of a full sync.
 */
export async function syncAlbum ({ cached, fetchPage, onProgress }) {
  const cachedPages = cached?.pages ?? []

  for (const pageCount of REFETCH_PAGE_COUNTS) {
    if (pageCount >= cachedPages.length || !isComplete(cachedPages)) break
    const pages = await fetchRemainingPages({ keptPages: cachedPages.slice(0, -pageCount), fetchPage })
    if (hasStalePhotos(pages)) break
    if (listPhotos(pages).length === pages.at(-1).total_count) return { pages }
  }

  const pages = await fetchRemainingPages({
    keptPages: [],
    fetchPage,
    onPage: fetchedPages => onProgress({ pages: appendCachedPhotos({ fetchedPages, cachedPages }) })
  })
  return { pages }
}

/** @returns {{ photos: object[], totalCount: number, isComplete: boolean }} */
export function summarizeAlbum ({ pages }) {
  const photos = listPhotos(pages)
  if (isComplete(pages)) return { photos, totalCount: photos.length, isComplete: true }
  return { photos, totalCount: Math.max(photos.length, pages.at(-1).total_count), isComplete: false }
}

/** Applies a removal that the server has confirmed, so that it needs no full sync. */
export function removePhotos ({ album, isRemoved }) {
  const removedCount = listPhotos(album.pages).filter(isRemoved).length
  const pages = album.pages.map(page => ({
    ...page,
    photos: page.photos.filter(photo => !isRemoved(photo)),
    total_count: page.total_count - removedCount,
    removed_count: page.removed_count + removedCount
  }))
  return { pages }
}

function listPhotos (pages) {
  return pages.flatMap(page => page.photos)
}

function isComplete (pages) {
  return pages.at(-1).next_cursor === null
}

async function fetchRemainingPages ({ keptPages, fetchPage, onPage }) {
  let pages = keptPages
  do {
    pages = [...pages, await fetchPage(pages.at(-1)?.next_cursor)]
    if (!isComplete(pages)) onPage?.(pages)
  } while (!isComplete(pages))
  return pages
}

// An unlock changes every photo's URLs and neither count. An empty last page could not show it.
function hasStalePhotos (pages) {
  const removedCounts = new Set(pages.map(page => page.removed_count))
  const lockStates = new Set(listPhotos(pages).map(photo => photo.thumbnail_url === null))
  return removedCounts.size > 1 || lockStates.size > 1 || pages.at(-1).photos.length === 0
}

// Cached photos stand in for the pages still to come, so that the grid keeps its scroll position.
function appendCachedPhotos ({ fetchedPages, cachedPages }) {
  const lastPage = fetchedPages.at(-1)
  const lastPhoto = lastPage.photos.at(-1)
  const laterPhotos = listPhotos(cachedPages).filter(photo => isAfter(photo, lastPhoto))
  return [...fetchedPages, { ...lastPage, photos: laterPhotos }]
}

function isAfter (photo, other) {
  return photo.taken_at === other.taken_at ? photo.id > other.id : photo.taken_at > other.taken_at
}
