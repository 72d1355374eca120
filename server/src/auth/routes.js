import { Router } from 'express'

import { deleteAccount, signOut } from '#src/auth/account.js'
import { requireHost } from '#src/auth/caller.js'
import { parseEmail } from '#src/auth/email.js'
import { sendSignInCode, verifySignInCode } from '#src/auth/sign-in.js'
import { createSharedRateLimit } from '#src/rate-limit.js'

function serializeHost (host) {
  return { id: host.id, email: host.email, created_at: host.created_at }
}

export function createAuthRouter (services) {
  const router = Router()
  const createHourlyLimit = (name, points) =>
    createSharedRateLimit({ database: services.database, name, points, durationSeconds: 3600 })
  const codesPerEmail = createHourlyLimit('codes-per-email', 10)
  // Generous, because a venue or a mobile network shares one address.
  const codesPerIpAddress = createHourlyLimit('codes-per-ip-address', 200)
  const attemptsPerIpAddress = createHourlyLimit('attempts-per-ip-address', 1000)

  router.post('/auth/code', async (request, response) => {
    const email = parseEmail(request.body.email)
    await codesPerIpAddress.consume(request.ip)
    await codesPerEmail.consume(email)
    try {
      await sendSignInCode(services, email)
    } catch (error) {
      // Retries during a mail outage must not lock the host out afterwards.
      await codesPerEmail.refund(email)
      throw error
    }
    response.status(204).end()
  })

  router.post('/auth/verify', async (request, response) => {
    const email = parseEmail(request.body.email)
    await attemptsPerIpAddress.consume(request.ip)
    const { token, host } = await verifySignInCode(services, { email, code: request.body.code })
    response.json({ token, host: serializeHost(host) })
  })

  router.delete('/auth/session', async (request, response) => {
    requireHost(request)
    await signOut(services, request.caller.sessionTokenHash)
    response.status(204).end()
  })

  router.get('/me', (request, response) => {
    response.json(serializeHost(requireHost(request)))
  })

  router.delete('/me', async (request, response) => {
    await deleteAccount(services, requireHost(request))
    response.status(204).end()
  })

  return router
}
