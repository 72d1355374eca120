import { DAY_MS, formatDate, formatTime, formatWeekday } from './time-format.js'

// Subtraction, unlike setMinutes, keeps the two passes of a repeated daylight-saving hour apart.
function getLocalHourStart (time) {
  const date = new Date(time)
  return date - (date.getMinutes() * 60 + date.getSeconds()) * 1000 - date.getMilliseconds()
}

// Groups photos in album order by local hour, into the rows of a virtualised list:
//   { type: 'heading', key, title } and { type: 'photos', key, photos, startIndex }
// `startIndex` is the index in `photos` of the row's first photo.
export function groupAlbumRows ({ photos, columnCount = 3 }) {
  if (photos.length === 0) return []

  const spanMs = Date.parse(photos[photos.length - 1].taken_at) - Date.parse(photos[0].taken_at)
  const formatDay = spanMs < 6 * DAY_MS ? formatWeekday : formatDate
  const rows = []
  let currentHourStart = null
  let currentRow = null

  photos.forEach((photo, index) => {
    const hourStart = getLocalHourStart(photo.taken_at)
    if (hourStart !== currentHourStart) {
      const title = `${formatDay(hourStart)} · ${formatTime(hourStart)}`
      rows.push({ type: 'heading', key: `heading-${hourStart}`, title })
      currentHourStart = hourStart
      currentRow = null
    }
    if (!currentRow || currentRow.photos.length === columnCount) {
      currentRow = { type: 'photos', key: photo.id, photos: [], startIndex: index }
      rows.push(currentRow)
    }
    currentRow.photos.push(photo)
  })
  return rows
}

// Returns the index of the row that holds photo number `photoIndex`, or -1.
export function findRowIndex ({ rows, photoIndex }) {
  return rows.findIndex(row => row.type === 'photos' && photoIndex < row.startIndex + row.photos.length)
}
