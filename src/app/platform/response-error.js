import { createCodedError } from '#shared/coded-error.js'

/** The error for a download that the server answered with a status outside 200-299. */
export function createResponseError ({ status, body }) {
  const { code = 'server_error' } = parseErrorBody(body)
  return createCodedError(code, `Download failed with status ${status}`, { status })
}

// A proxy answers with HTML instead of the API's JSON.
function parseErrorBody (body) {
  try {
    return JSON.parse(body).error ?? {}
  } catch {
    return {}
  }
}
