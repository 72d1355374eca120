import { createHmac, randomInt } from 'node:crypto'

import {
  deleteSignInCodes, insertSession, insertSignInCode, lockOpenSignInCodes, recordFailedAttempt, upsertHost
} from '#src/auth/queries.js'
import { renderSignInMail } from '#src/auth/sign-in-mail.js'
import { addMilliseconds, MINUTE_MS } from '#src/clock.js'
import { withTransaction } from '#src/database.js'
import { ApiError, createValidationError } from '#src/errors.js'
import { isRecipientRefused } from '#src/mail/mailer.js'
import { createToken, hashToken } from '#src/tokens.js'

const CODE_LENGTH = 6
const CODE_LIFETIME_MINUTES = 10
const MAX_ATTEMPT_COUNT = 5

// Keyed, because a plain hash of six digits can be reversed by trying them all.
function hashCode ({ config, email, code }) {
  return createHmac('sha256', config.secretKey).update(`sign-in:${email}:${code}`).digest('hex')
}

// Reads full-width digits, and drops the spaces, hyphens and direction marks of a pasted code.
function normalizeCode (code) {
  return code.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '')
}

function toMailError (cause) {
  if (isRecipientRefused(cause)) return createValidationError('the SMTP server refused the email address')
  return new ApiError({
    status: 503,
    code: 'mail_unavailable',
    message: 'the SMTP server did not accept the mail',
    cause
  })
}

export async function sendSignInCode ({ config, database, mailer, clock }, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
  const mail = renderSignInMail({ code, lifetimeMinutes: CODE_LIFETIME_MINUTES })
  await mailer.send({ to: email, ...mail }).catch(error => { throw toMailError(error) })

  // Stored after the mail, so that a failed request leaves no code to guess.
  await insertSignInCode(database, {
    email,
    codeHash: hashCode({ config, email, code }),
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS)
  })
}

/** Creates the host at the first sign-in. Resolves to `{ token, host }`. */
export async function createSession (database, { email, now }) {
  const host = await upsertHost(database, { email, now })
  const token = createToken()
  await insertSession(database, { tokenHash: hashToken(token), hostId: host.id, now })
  return { token, host }
}

export async function verifySignInCode ({ config, database, clock }, { email, code }) {
  const now = clock.now()
  const codeHash = hashCode({ config, email, code: normalizeCode(code) })

  // A wrong code returns instead of throwing, so that its failed attempt is committed.
  const session = await withTransaction(database, async client => {
    const openCodes = await lockOpenSignInCodes(client, { email, now, maxAttemptCount: MAX_ATTEMPT_COUNT })
    if (!openCodes.some(openCode => openCode.code_hash === codeHash)) {
      await recordFailedAttempt(client, openCodes.map(openCode => openCode.id))
      return undefined
    }
    await deleteSignInCodes(client, email)
    return createSession(client, { email, now })
  })

  if (!session) {
    throw new ApiError({ status: 401, code: 'invalid_code', message: 'code is wrong, expired or used' })
  }
  return session
}
