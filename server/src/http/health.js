import { Router } from 'express'

import { ApiError } from '#src/errors.js'

const QUERY_TIMEOUT_MS = 5000

export function createHealthRouter ({ database }) {
  const router = Router()

  router.get('/health', async (request, response) => {
    await database.query({ text: 'SELECT 1', query_timeout: QUERY_TIMEOUT_MS }).catch(cause => {
      throw new ApiError({
        status: 503,
        code: 'database_unavailable',
        message: 'the database does not answer',
        cause
      })
    })
    response.json({ status: 'ok' })
  })

  return router
}
