import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { cleanEnv, EnvError, host, makeValidator, port, str } from 'envalid'

const MIN_SECRET_KEY_LENGTH = 32
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']
const DEFAULT_GUEST_PAGE_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url))

// Messages never repeat a value: it may hold a password.
function createValidator (requirement, isValid, parse = value => value) {
  return makeValidator(value => {
    if (!isValid(value)) throw new EnvError(`must be ${requirement}`)
    return parse(value)
  })
}

const hasProtocol = (value, protocols) =>
  URL.canParse(value) && protocols.includes(new URL(value).protocol)

const databaseUrl = createValidator('a postgres:// URL', value => /^postgres(ql)?:\/\//.test(value))
const smtpUrl = createValidator(
  'an smtp:// or smtps:// URL',
  value => hasProtocol(value, ['smtp:', 'smtps:'])
)
const origin = createValidator(
  'an http or https origin without a path',
  value => hasProtocol(value, ['http:', 'https:']) && new URL(value).href === `${new URL(value).origin}/`,
  value => new URL(value).origin
)
const mailbox = createValidator('an email address, optionally with a name', value => /\S@\S/.test(value))
const directory = createValidator('a directory path', value => value.trim() !== '', path.resolve)
const secretKey = createValidator(
  `at least ${MIN_SECRET_KEY_LENGTH} characters`,
  value => value.length >= MIN_SECRET_KEY_LENGTH
)
const proxyCount = createValidator(
  'the number of proxies in front of the server',
  value => /^\d+$/.test(value),
  Number
)
const positiveInteger = createValidator('a positive integer', value => /^[1-9]\d*$/.test(value), Number)

export class ConfigError extends Error {}

function throwConfigError ({ errors }) {
  const problems = Object.entries(errors).map(([name, error]) =>
    `${name} ${error.name === 'EnvMissingError' ? 'is required' : `is invalid: ${error.message}`}`)
  if (problems.length > 0) throw new ConfigError(problems.join('\n'))
}

function readSettings (environment, validators) {
  return cleanEnv(environment, validators, { reporter: throwConfigError })
}

export function loadDatabaseUrl (environment) {
  return readSettings(environment, { DATABASE_URL: databaseUrl() }).DATABASE_URL
}

/** Throws a ConfigError that names every missing or invalid setting. */
export function loadConfig (environment) {
  const settings = readSettings(environment, {
    DATABASE_URL: databaseUrl(),
    DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
    PUBLIC_URL: origin(),
    SMTP_URL: smtpUrl(),
    MAIL_FROM: mailbox(),
    STORAGE_DIRECTORY: directory(),
    SECRET_KEY: secretKey(),
    PORT: port({ default: 3000 }),
    HOST: host({ default: '127.0.0.1' }),
    TRUST_PROXY: proxyCount({ default: 0 }),
    LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
    GUEST_PAGE_DIRECTORY: directory({ default: DEFAULT_GUEST_PAGE_DIRECTORY })
  })

  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    publicUrl: settings.PUBLIC_URL,
    isHttps: settings.PUBLIC_URL.startsWith('https:'),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    storageDirectory: settings.STORAGE_DIRECTORY,
    secretKey: settings.SECRET_KEY,
    port: settings.PORT,
    host: settings.HOST,
    trustedProxyCount: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
    guestPageDirectory: settings.GUEST_PAGE_DIRECTORY
  }
}

/** For entry points: prints a ConfigError without a stack trace and exits. */
export function loadOrExit (load) {
  try {
    return load(process.env)
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error
    console.error(error.message)
    process.exit(1)
  }
}
