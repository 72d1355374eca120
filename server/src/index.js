// The production entry point: the API and the worker in one process.

import { createApp } from '#src/app.js'
import { systemClock } from '#src/clock.js'
import { loadConfig } from '#src/config.js'
import { exitOnConfigError, exitOnListenError, loadOrExit } from '#src/exit.js'
import { startHttpServer, stopOnSignal, stopServer } from '#src/lifecycle.js'
import { createLogger } from '#src/logger.js'
import { createPushGateway } from '#src/notifications/push-gateway.js'
import { createReceiptVerifier } from '#src/payments/receipt-verifier.js'
import { createCoreServices } from '#src/services.js'
import { createWorkerTasks } from '#src/worker/tasks.js'
import { createWorker } from '#src/worker/worker.js'

const config = loadOrExit(loadConfig)
const logger = createLogger({ level: config.logLevel })
const coreServices = await createCoreServices({ config, logger, clock: systemClock }).catch(exitOnConfigError)
const services = {
  ...coreServices,
  pushGateway: createPushGateway(coreServices),
  receiptVerifier: createReceiptVerifier({ appStore: config.appStore, playStore: config.playStore })
}

const httpServer = await startHttpServer({ app: createApp(services), port: config.port, host: config.host })
  .catch(exitOnListenError)
const worker = createWorker({ tasks: createWorkerTasks(services), logger })
worker.start()
logger.info({ host: config.host, port: config.port }, 'server started')

await stopOnSignal(() => stopServer({ httpServer, worker, services }))
logger.info('server stopped')
