import { isAxiosError } from 'axios'

import { getErrorMessage } from '#shared/messages.js'

/** Returns the API's error code, or 'network_error' when the API did not answer. */
export function getErrorCode (error) {
  if (!isAxiosError(error)) return error.code
  return error.response?.data?.error?.code ?? 'network_error'
}

export function describeError (error) {
  return getErrorMessage(getErrorCode(error))
}

/** The rejection handler of a DELETE: an earlier request, whose response was lost, may have succeeded. */
export function ignoreNotFound (error) {
  if (getErrorCode(error) !== 'not_found') throw error
}

export function isTransientError (error) {
  return getErrorCode(error) === 'network_error' || error.response?.status >= 500
}
