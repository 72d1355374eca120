import { randomInt } from 'node:crypto'

// Without 0, 1, I, L and O, which are mistaken for each other in print.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const JOIN_CODE_LENGTH = 10

export function createJoinCode () {
  return Array.from({ length: JOIN_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('')
}

/** Reads full-width characters, and drops the spaces and punctuation of a typed or pasted code. */
export function normalizeJoinCode (value) {
  return value.normalize('NFKC').toUpperCase().replace(/[^A-Z0-9]/g, '')
}

export function getJoinUrl ({ config, event }) {
  return `${config.publicUrl}/j/${event.join_code}`
}
