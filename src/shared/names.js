export const MAX_GUEST_NAME_LENGTH = 30
export const MAX_EVENT_NAME_LENGTH = 60

export function normalizeName (text) {
  return text.trim().normalize('NFC')
}

// Counts code points, as the server does.
export function getNameLength (text) {
  return Array.from(normalizeName(text)).length
}

function isControlCharacter (character) {
  const codePoint = character.codePointAt(0)
  return codePoint < 0x20 || (codePoint >= 0x7f && codePoint <= 0x9f)
}

// Returns an error code for getErrorMessage, or null for a valid name.
export function validateName (text, maxLength) {
  const characters = Array.from(normalizeName(text))
  if (characters.length === 0) return 'name_empty'
  if (characters.length > maxLength) return 'name_too_long'
  if (characters.some(isControlCharacter)) return 'name_invalid'
  return null
}
