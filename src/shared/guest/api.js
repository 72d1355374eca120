// The guest's requests. A response counts only if it has the API's shape: a captive portal or a
// proxy can answer any request with any status.

import { createCodedError } from '../coded-error.js'

export const REQUEST_TIMEOUT_MS = 20_000

function buildQuery (parameters) {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
}

export function createGuestApi ({ joinCode, transport }) {
  const invitationPath = `/invitations/${joinCode}`

  // `resultField` names a field of every successful body; without it, success is 204.
  async function sendRequest ({ resultField, ...request }) {
    const { status, body, retryAfterSeconds } = await transport
      .request({ timeoutMs: REQUEST_TIMEOUT_MS, ...request })
      .catch(cause => {
        throw createCodedError('network_error', `${request.method} got no response`, { cause })
      })

    if (body?.error?.code) {
      throw createCodedError(body.error.code, body.error.message, { status, retryAfterSeconds })
    }
    const isSuccess = resultField ? status < 300 && body?.[resultField] !== undefined : status === 204
    if (!isSuccess) {
      throw createCodedError('network_error', `${request.method} got a non-API response, status ${status}`)
    }
    return body
  }

  return {
    streamPath: `${invitationPath}/stream`,

    getInvitation: () => sendRequest({ method: 'GET', path: invitationPath, resultField: 'event' }),

    // Sent without the device token, so it also answers a removed guest.
    getPublicInvitation: () => sendRequest({
      method: 'GET',
      path: invitationPath,
      isAnonymous: true,
      resultField: 'event'
    }),

    joinEvent: displayName => sendRequest({
      method: 'POST',
      path: `${invitationPath}/guests`,
      json: { display_name: displayName },
      resultField: 'guest'
    }),

    recoverGuest: token => sendRequest({
      method: 'POST',
      path: `${invitationPath}/recoveries`,
      json: { token },
      resultField: 'guest'
    }),

    createRecoveryLink: () => sendRequest({
      method: 'POST',
      path: `${invitationPath}/recovery-links`,
      resultField: 'url'
    }),

    listPhotos: ({ eventId, guestId, cursor, limit }) => sendRequest({
      method: 'GET',
      path: `/events/${eventId}/photos?${buildQuery({ guest_id: guestId, cursor, limit })}`,
      resultField: 'photos'
    }),

    uploadShot ({ eventId, shot, image, queuedSeconds, timeoutMs }) {
      const query = buildQuery({
        client_id: shot.clientId,
        look: shot.look,
        is_selfie: shot.isSelfie,
        taken_at: shot.takenAt,
        queued_seconds: queuedSeconds,
        rules_fetched_at: shot.rulesFetchedAt
      })
      const path = `/events/${eventId}/photos?${query}`
      return sendRequest({ method: 'PUT', path, image, timeoutMs, resultField: 'shots_used' })
    },

    reportPhoto: photoId => sendRequest({ method: 'POST', path: `/photos/${photoId}/reports` })
  }
}
