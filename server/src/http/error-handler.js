import { ApiError, createNotFoundError } from '#src/errors.js'
import { discardBody } from '#src/http/request-body.js'
import { renderErrorPage } from '#src/pages/site/error.js'

const RETRY_AFTER_SECONDS = 5

// Express, its body parser and the validator report refusals as errors with a status.
const CODES_BY_STATUS = {
  400: 'validation_failed',
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  412: 'precondition_failed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable'
}
const STORAGE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EIO']
// A refused connection, and PostgreSQL's states for shutdown, start-up and too many connections.
const DATABASE_ERROR_CODES = ['ECONNREFUSED', '57P01', '57P02', '57P03', '53300']
// The request's host, event, guest or photo was deleted between its lookup and its insert.
const FOREIGN_KEY_VIOLATION = '23503'
// Set by a file response that failed before its first byte.
const FILE_HEADERS = ['Content-Disposition', 'Content-Type', 'ETag', 'Last-Modified']

function createUnavailableError (code, message) {
  return new ApiError({ status: 503, code, message, retryAfterSeconds: RETRY_AFTER_SECONDS })
}

function toApiError (error) {
  if (error instanceof ApiError) return error
  if (error.status === 400 && error.errors?.some(({ path }) => path.startsWith('/params/'))) {
    return createNotFoundError('an id in the path is not a UUID')
  }
  // The message of a missing file holds its absolute path.
  if (error.status === 404) return createNotFoundError('the resource does not exist')
  if (error.code === FOREIGN_KEY_VIOLATION) return createNotFoundError('the resource has been deleted')
  if (error.status in CODES_BY_STATUS) {
    return new ApiError({ status: error.status, code: CODES_BY_STATUS[error.status], message: error.message })
  }
  if (STORAGE_ERROR_CODES.includes(error.code)) {
    return createUnavailableError('storage_unavailable', `storage failed with ${error.code}`)
  }
  if (DATABASE_ERROR_CODES.includes(error.code)) {
    return createUnavailableError('database_unavailable', 'the database does not accept queries')
  }
  return new ApiError({ status: 500, code: 'internal_error', message: 'the request failed unexpectedly' })
}

export async function handleError (error, request, response, next) {
  if (response.headersSent) {
    request.log.warn({ err: error }, 'response failed after its headers were sent')
    response.destroy()
    return
  }
  const { status, code, message, retryAfterSeconds } = toApiError(error)
  if (status >= 500) response.err = error
  if (status === 413) request.resume()
  else await discardBody(request)

  for (const name of FILE_HEADERS) response.removeHeader(name)
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds))
  response.status(status).set('Cache-Control', 'no-store')
  const isBrowserNavigation = request.accepts(['json', 'html']) === 'html'
  if (isBrowserNavigation) response.send(renderErrorPage(status))
  else response.json({ error: { code, message } })
}
