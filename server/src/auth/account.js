import { deleteHost, deleteSession, deleteSignInCodes, lockHost } from '#src/auth/queries.js'
import { withTransaction } from '#src/database.js'
import { eraseKeys } from '#src/erasures.js'
import { deleteEventRows } from '#src/events/actions.js'
import { lockHostEvents } from '#src/events/queries.js'
import { closeHostStreams, closeSessionStreams } from '#src/streams/publish.js'

export async function signOut ({ database }, sessionTokenHash) {
  await withTransaction(database, async client => {
    await deleteSession(client, sessionTokenHash)
    await closeSessionStreams(client, sessionTokenHash)
  })
}

export async function deleteAccount (services, host) {
  const storageKeys = await withTransaction(services.database, async client => {
    await deleteSignInCodes(client, host.email)
    await lockHost(client, host.id)
    const keys = await deleteEventRows(client, await lockHostEvents(client, host.id))
    await deleteHost(client, host.id)
    await closeHostStreams(client, host.id)
    return keys
  })
  await eraseKeys(services, storageKeys)
}
