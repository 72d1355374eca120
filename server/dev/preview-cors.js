import cors from 'cors'

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/

/** The app's browser preview is served from another port. A phone needs no CORS. */
export const allowPreviewOrigin = cors({
  origin: LOOPBACK_ORIGIN,
  exposedHeaders: ['Content-Disposition', 'Content-Range', 'ETag', 'Retry-After'],
  maxAge: 7200
})
