import { describeError, getErrorCode } from '#app/api/errors.js'

// The sign-in rate limits last an hour, far longer than those that the general message describes.
export function describeSignInError (error) {
  if (getErrorCode(error) === 'rate_limited') return 'That’s too many tries for now. Try again in an hour.'
  return describeError(error)
}
