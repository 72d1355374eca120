import { ConfigError } from '#src/config.js'
import { createDatabase } from '#src/database.js'
import { createMailer } from '#src/mail/mailer.js'
import { createStorage } from '#src/storage.js'
import { startStreamHub } from '#src/streams/hub.js'

/** The services that production, development and tests have in common. */
export async function createCoreServices ({ config, logger, clock }) {
  const storage = await createStorage({ directory: config.storageDirectory }).catch(error => {
    throw new ConfigError(`STORAGE_DIRECTORY is invalid: ${error.message}`)
  })

  return {
    config,
    logger,
    clock,
    storage,
    database: createDatabase({ config, logger }),
    mailer: createMailer({ config }),
    streamHub: await startStreamHub({ config, logger })
  }
}
