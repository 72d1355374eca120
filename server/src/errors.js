/** An error whose status, code and message are sent to the client. */
export class ApiError extends Error {
  constructor ({ status, code, message, retryAfterSeconds, cause }) {
    super(message, { cause })
    this.status = status
    this.code = code
    this.retryAfterSeconds = retryAfterSeconds
  }
}

export function createValidationError (message) {
  return new ApiError({ status: 400, code: 'validation_failed', message })
}

export function createUnauthorizedError (message) {
  return new ApiError({ status: 401, code: 'unauthorized', message })
}

export function createNotFoundError (message) {
  return new ApiError({ status: 404, code: 'not_found', message })
}

export function createInvalidStateError (message) {
  return new ApiError({ status: 409, code: 'invalid_state', message })
}

export function createPayloadTooLargeError (message) {
  return new ApiError({ status: 413, code: 'payload_too_large', message })
}
