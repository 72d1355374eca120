import { createFakePushGateway } from '#dev/fakes/push-gateway.js'
import { createFakeReceiptVerifier } from '#dev/fakes/receipt-verifier.js'
import { createPushGateway } from '#src/notifications/push-gateway.js'
import { createCoreServices } from '#src/services.js'

/** The services of development and tests: the real ones, with fakes for the stores and for push. */
export async function createDevServices ({ config, logger, clock }) {
  const coreServices = await createCoreServices({ config, logger, clock })
  return {
    ...coreServices,
    pushGateway: createFakePushGateway(createPushGateway(coreServices)),
    receiptVerifier: createFakeReceiptVerifier()
  }
}
