import compression from 'compression'
import cookieParser from 'cookie-parser'
import express from 'express'

import { createCallerIdentifier } from '#src/auth/caller.js'
import { createAuthRouter } from '#src/auth/routes.js'
import { createCardRouter } from '#src/cards/routes.js'
import { createEventRouter } from '#src/events/routes.js'
import { createExportRouter } from '#src/exports/routes.js'
import { createGuestRouter } from '#src/guests/routes.js'
import { handleError } from '#src/http/error-handler.js'
import { createHealthRouter } from '#src/http/health.js'
import {
  createRequestLogger, createSecurityHeaders, preventCaching, validateRequest
} from '#src/http/middleware.js'
import { createNotificationRouter } from '#src/notifications/routes.js'
import { createPageRouter } from '#src/pages/routes.js'
import { createPaymentRouter } from '#src/payments/routes.js'
import { createPhotoRouter } from '#src/photos/routes.js'
import { createReportRouter } from '#src/reports/routes.js'
import { createStreamRouter } from '#src/streams/routes.js'
import { createTelemetryRouter } from '#src/telemetry/routes.js'

export function createApp (services) {
  const app = express()
  app.set('trust proxy', services.config.trustedProxyCount)
  app.set('etag', false)

  app.use(createRequestLogger(services), createSecurityHeaders(services), compression())
  app.use(createPageRouter(services))

  app.use(preventCaching, cookieParser(), createCallerIdentifier(services))
  // Before the validator, which refuses the HEAD requests of uptime monitors.
  app.use(createHealthRouter(services))
  app.use(express.json(), validateRequest)
  app.use(
    createPhotoRouter(services),
    createGuestRouter(services),
    createEventRouter(services),
    createStreamRouter(services),
    createAuthRouter(services),
    createNotificationRouter(services),
    createExportRouter(services),
    createPaymentRouter(services),
    createCardRouter(services),
    createReportRouter(services),
    createTelemetryRouter(services)
  )

  app.use(handleError)
  return app
}
