// A recovery link attaches another device to a guest, with the same roll and no second guest slot.

import { addMilliseconds, MINUTE_MS } from '#src/clock.js'
import { withTransaction } from '#src/database.js'
import { ApiError } from '#src/errors.js'
import { getJoinUrl } from '#src/events/join-code.js'
import { lockEventByJoinCode } from '#src/events/queries.js'
import {
  findGuestByDevice, findRecoveryLinkGuest, insertRecoveredDevice, insertRecoveryLink, markRecoveryLinkUsed
} from '#src/guests/queries.js'
import { assertNotRemoved } from '#src/guests/rules.js'
import { publishInvalidations } from '#src/streams/publish.js'
import { createToken, hashToken } from '#src/tokens.js'

const LINK_LIFETIME_MS = 10 * MINUTE_MS

export async function createRecoveryLink ({ config, database, clock }, { event, guest }) {
  const token = createToken()
  const expiresAt = addMilliseconds(clock.now(), LINK_LIFETIME_MS)
  await insertRecoveryLink(database, { tokenHash: hashToken(token), guestId: guest.id, expiresAt })
  // A fragment reaches no server log and no link preview.
  return { url: `${getJoinUrl({ config, event })}#recover=${token}`, expires_at: expiresAt }
}

/** The event's row lock makes the link single-use, and orders it with joins and removals. */
export function recoverGuest ({ database, clock }, { joinCode, deviceTokenHash, token }) {
  return withTransaction(database, async client => {
    const event = await lockEventByJoinCode(client, joinCode)
    const tokenHash = hashToken(token)
    const guest = await findRecoveryLinkGuest(client, { eventId: event.id, tokenHash })
    const currentGuest = await findGuestByDevice(client, { eventId: event.id, deviceTokenHash })
    assertNotRemoved(guest)
    assertNotRemoved(currentGuest)

    // A retry after a lost response, or the guest opening their own link.
    if (guest && guest.id === currentGuest?.id) return guest

    if (!guest || guest.used || guest.expires_at <= clock.now()) {
      const message = 'the recovery link is used, expired or unknown'
      throw new ApiError({ status: 410, code: 'recovery_link_expired', message })
    }
    if (currentGuest) {
      const message = 'this device holds another guest of the event'
      throw new ApiError({ status: 409, code: 'already_joined', message })
    }

    await markRecoveryLinkUsed(client, tokenHash)
    await insertRecoveredDevice(client, { eventId: event.id, guestId: guest.id, deviceTokenHash })
    await publishInvalidations(client, {
      event,
      devices: { tokenHashes: [deviceTokenHash], resources: ['event', 'photos'] }
    })
    return guest
  })
}
