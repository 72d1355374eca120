import { getNameLength } from '#shared/names.js'

const MAX_LARGE_NAME_LENGTH = 24

/** The text variant of an event's name as a headline; a long one would fill the screen. */
export function getEventNameVariant (name) {
  return getNameLength(name) > MAX_LARGE_NAME_LENGTH ? 'headlineSmall' : 'headlineLarge'
}
