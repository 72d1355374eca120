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

export function isTransientError (error) {
  return getErrorCode(error) === 'network_error' || error.response?.status >= 500
}
