import { fileURLToPath } from 'node:url'

import OpenApiValidator from 'express-openapi-validator'
import helmet from 'helmet'
import pinoHttp from 'pino-http'

import { logSerializers } from '#src/logger.js'

export const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url))

const hasDeviceToken = request => request.caller.deviceTokenHash !== undefined

/** Refuses undocumented routes, missing credentials and invalid input, in that order. */
export const validateRequest = OpenApiValidator.middleware({
  apiSpec: API_SPEC_PATH,
  fileUploader: false,
  validateRequests: { allowUnknownQueryParameters: true },
  validateSecurity: {
    handlers: {
      hostSession: request => request.caller.host !== undefined,
      deviceHeader: hasDeviceToken,
      deviceCookie: hasDeviceToken
    }
  }
})

export function createRequestLogger ({ logger }) {
  const addRoute = (request, fields) => ({ ...fields, route: request.route?.path })
  return pinoHttp({
    logger,
    serializers: logSerializers,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, response, fields) => addRoute(request, fields),
    customErrorObject: (request, response, error, fields) => addRoute(request, fields)
  })
}

export function createSecurityHeaders ({ config }) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: config.isHttps ? [] : null
      }
    },
    strictTransportSecurity: config.isHttps
  })
}

/** The default for every API response. A route that allows caching replaces it. */
export function preventCaching (request, response, next) {
  response.set('Cache-Control', 'no-store')
  next()
}
