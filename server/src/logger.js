import pino from 'pino'

// Only these fields: pg attaches its client, with the password, and failing rows to its errors.
function serializeError (error) {
  const { name, message, code, stack, cause } = error
  return { type: name, message, code, stack, cause: cause ? serializeError(cause) : undefined }
}

export const logSerializers = {
  err: serializeError,
  // Paths, queries and headers hold join codes, link secrets and tokens, so none is logged.
  req: request => ({ method: request.method }),
  res: response => ({ status: response.statusCode })
}

export function createLogger ({ level, destination }) {
  return pino({ level, serializers: logSerializers }, destination)
}
