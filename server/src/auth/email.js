import { createValidationError } from '#src/errors.js'

const MAX_EMAIL_LENGTH = 254
// One unquoted address in any script. Separators that could add a recipient do not match.
const ATOM = /[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+/u.source
const DOMAIN_LABEL = /[\p{L}\p{M}\p{N}-]+/u.source
const EMAIL_PATTERN = new RegExp(`^${ATOM}(\\.${ATOM})*@(${DOMAIN_LABEL}\\.)+${DOMAIN_LABEL}$`, 'u')
// Contact lists and chat apps wrap copied addresses in invisible direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu

/** NFKC turns the full-width characters of an East Asian keyboard into ASCII. */
export function parseEmail (value) {
  const email = value.replace(FORMAT_CHARACTERS, '').normalize('NFKC').trim().toLowerCase()
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw createValidationError('email must be one address of the form name@example.com')
  }
  return email
}
