import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findRowIndex, groupAlbumRows } from '#shared/album-rows.js'

process.env.TZ = 'Europe/London'

function groupTimes (times) {
  return groupAlbumRows({ photos: times.map((time, index) => ({ id: `photo-${index}`, taken_at: time })) })
}

const summarizeRows = rows => rows.map(row => row.title ?? row.photos.length)

const EVENING = ['17:00', '17:10', '17:20', '17:59', '18:00'].map(time => `2027-06-19T${time}:00Z`)

test('groups photos under their local hour, three to a row', () => {
  assert.deepEqual(summarizeRows(groupTimes(EVENING)), ['Saturday · 18:00', 3, 1, 'Saturday · 19:00', 1])
})

test('uses dates in the headings of an album that spans a week', () => {
  const rows = groupTimes(['2027-06-19T17:00:00Z', '2027-06-26T17:00:00Z'])

  assert.deepEqual(summarizeRows(rows), ['Sat 19 Jun · 18:00', 1, 'Sat 26 Jun · 18:00', 1])
})

test('gives the repeated hour at the end of daylight saving its own key', () => {
  const rows = groupTimes(['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'])

  assert.equal(new Set(rows.map(row => row.key)).size, 4)
})

test('returns no rows for an empty album', () => {
  assert.deepEqual(groupTimes([]), [])
})

test('findRowIndex skips headings', () => {
  const rows = groupTimes(EVENING)

  assert.deepEqual([0, 2, 3, 4].map(photoIndex => findRowIndex({ rows, photoIndex })), [1, 1, 2, 4])
})
