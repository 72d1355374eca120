import { createValidationError } from '#src/errors.js'

// Control characters, unpaired surrogates, line separators and bidirectional overrides.
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\u202d\u202e]/u
// U+2800 (Braille) and U+1D159 (music) are symbols that draw nothing.
const VISIBLE_CHARACTER = /[^\s\u2800\u{1d159}\p{Default_Ignorable_Code_Point}]/u

/** Returns the name trimmed and in NFC. `maxLength` counts code points. */
export function parseName ({ field, value, maxLength }) {
  const name = value.trim().normalize('NFC')
  if (FORBIDDEN_CHARACTER.test(name)) {
    throw createValidationError(`${field} must not contain control characters`)
  }
  if (!VISIBLE_CHARACTER.test(name)) {
    throw createValidationError(`${field} must contain a visible character`)
  }
  const length = [...name].length
  if (length > maxLength) {
    throw createValidationError(`${field} has ${length} code points; the maximum is ${maxLength}`)
  }
  return name
}
