import { createValidationError } from '#src/errors.js'

const MAX_EMAIL_LENGTH = 254
// One unquoted address in any script. Separators that could add a recipient do not match.
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]+$/u
// Contact lists and chat apps wrap copied addresses in invisible direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu

export function parseEmail (value) {
  const email = value.replace(FORMAT_CHARACTERS, '').trim().toLowerCase().normalize('NFC')
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw createValidationError('email must be one address of the form name@example.com')
  }
  return email
}
