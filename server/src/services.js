import { createDatabase } from '#src/database.js'
import { createMailer } from '#src/mail/mailer.js'
import { createStorage } from '#src/storage.js'
import { startStreamHub } from '#src/streams/hub.js'

/** The services that production, development and tests have in common. */
export async function createCoreServices ({ config, logger, clock }) {
  return {
    config,
    logger,
    clock,
    storage: await createStorage({ directory: config.storageDirectory }),
    database: createDatabase({ config, logger }),
    mailer: createMailer({ config }),
    streamHub: await startStreamHub({ config, logger })
  }
}
