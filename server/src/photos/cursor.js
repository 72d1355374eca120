// A cursor is the sort key of the last photo of a page, so it survives that photo's deletion.

import { createValidationError } from '#src/errors.js'

const CURSOR_PATTERN = /^(-?\d{1,14})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/

export function encodeCursor (photo) {
  return `${photo.taken_at.getTime()}_${photo.id}`
}

export function decodeCursor (cursor) {
  const match = CURSOR_PATTERN.exec(cursor)
  if (!match) throw createValidationError('cursor must be the next_cursor of a previous page')
  return { takenAt: new Date(Number(match[1])), id: match[2] }
}
