import { createCoreServices } from '#src/services.js'

/** The services of development and tests: the real ones, with fakes for the stores and for push. */
export async function createDevServices ({ config, logger, clock }) {
  return createCoreServices({ config, logger, clock })
}
