// Who sent a request: a host with a session, a device with its token, or nobody.

import { findSessionHost } from '#src/auth/queries.js'
import { DAY_MS } from '#src/clock.js'
import { createUnauthorizedError } from '#src/errors.js'
import { createToken, hashToken, isToken } from '#src/tokens.js'

const DEVICE_HEADER = 'X-Device-Token'
const DEVICE_COOKIE = 'device_token'
const DEVICE_COOKIE_MAX_AGE_MS = 400 * DAY_MS

export function createCallerIdentifier ({ database }) {
  return async function identifyCaller (request, response, next) {
    const sessionToken = request.get('Authorization')?.match(/^Bearer +(.*)$/i)?.[1]
    // Some base64url encoders add padding.
    const deviceToken = request.get(DEVICE_HEADER)?.replace(/=$/, '') ?? request.cookies[DEVICE_COOKIE]
    const sessionTokenHash = sessionToken && hashToken(sessionToken)

    request.caller = {
      sessionTokenHash,
      host: sessionTokenHash ? await findSessionHost(database, sessionTokenHash) : undefined,
      deviceTokenHash: isToken(deviceToken) ? hashToken(deviceToken) : undefined
    }
    next()
  }
}

export function requireHost ({ caller }) {
  if (!caller.host) throw createUnauthorizedError('Authorization must carry a valid session token')
  return caller.host
}

export function requireDeviceTokenHash ({ caller }) {
  if (!caller.deviceTokenHash) {
    throw createUnauthorizedError('the device token must be 32 bytes in base64url')
  }
  return caller.deviceTokenHash
}

/** Returns `{ hostId }` when the request carries a session token, else `{ deviceTokenHash }`. */
export function requireCaller (request) {
  return request.caller.sessionTokenHash
    ? { hostId: requireHost(request).id }
    : { deviceTokenHash: requireDeviceTokenHash(request) }
}

/** Gives a browser its device cookie, or renews it, and returns the device token's hash. */
export function ensureDeviceToken ({ request, response, config }) {
  if (request.get(DEVICE_HEADER) !== undefined) return requireDeviceTokenHash(request)

  const token = request.caller.deviceTokenHash ? request.cookies[DEVICE_COOKIE] : createToken()
  response.cookie(DEVICE_COOKIE, token, {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.isHttps,
    maxAge: DEVICE_COOKIE_MAX_AGE_MS
  })
  return hashToken(token)
}
