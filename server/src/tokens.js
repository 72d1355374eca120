import { createHash, randomBytes } from 'node:crypto'

const TOKEN_BYTE_COUNT = 32
const TOKEN_PATTERN = /^[\w-]{43}$/

export function createToken () {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url')
}

export function isToken (value) {
  return typeof value === 'string' && TOKEN_PATTERN.test(value)
}

export function hashToken (token) {
  return createHash('sha256').update(token).digest('hex')
}
