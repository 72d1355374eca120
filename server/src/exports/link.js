// An export's link is its id and a signature, so the database holds no link secret.

import { createHmac, timingSafeEqual } from 'node:crypto'

import { createNotFoundError } from '#src/errors.js'

function createToken ({ config, jobId }) {
  const signature = createHmac('sha256', config.secretKey).update(`export:${jobId}`)
  return `${jobId}_${signature.digest('hex')}`
}

export function getExportUrl ({ config, job }) {
  return `${config.publicUrl}/exports/${createToken({ config, jobId: job.id })}`
}

/** Returns the job id in `token`, or throws 404. */
export function verifyExportToken ({ config, token }) {
  const [jobId] = token.split('_')
  const actual = Buffer.from(token)
  const expected = Buffer.from(createToken({ config, jobId }))
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw createNotFoundError('export_token has no valid signature')
  }
  return jobId
}
