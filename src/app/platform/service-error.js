/** An error of a phone service. `code` selects the sentence that the user reads. */
export function createServiceError ({ code, message, status, cause }) {
  return Object.assign(new Error(message, { cause }), { code, status })
}

/** The error for a download that the server answered with a status outside 200-299. */
export function createResponseError ({ status, body }) {
  const { code = 'server_error' } = parseErrorBody(body)
  return createServiceError({ code, status, message: `Download failed with status ${status}` })
}

// A proxy answers with HTML instead of the API's JSON.
function parseErrorBody (body) {
  try {
    return JSON.parse(body).error ?? {}
  } catch {
    return {}
  }
}
