import { createPublicKey } from 'node:crypto'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { cleanEnv, email, EnvError, host, makeValidator, port, str } from 'envalid'

const MIN_SECRET_KEY_LENGTH = 32
// A push is sent on a second connection, while the first holds its delivery's lock.
const MIN_POOL_SIZE = 2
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
const poolSize = createValidator(
  `an integer of at least ${MIN_POOL_SIZE}`,
  value => /^\d+$/.test(value) && value >= MIN_POOL_SIZE,
  Number
)
const appId = createValidator('an identifier such as app.unspool', value => /^[\w-]+(\.[\w-]+)+$/.test(value))
const teamId = createValidator('10 capital letters and digits', value => /^[A-Z\d]{10}$/.test(value))

const splitList = value => value.split(',').map(item => item.trim()).filter(Boolean)
const emailList = createValidator(
  'email addresses separated by commas',
  value => splitList(value).every(item => /^\S+@\S+$/.test(item)),
  value => splitList(value.toLowerCase())
)
const fingerprintList = createValidator(
  'SHA-256 fingerprints (AA:BB:...) separated by commas',
  value => splitList(value).every(item => /^[\da-f]{2}(:[\da-f]{2}){31}$/i.test(item)),
  value => splitList(value.toUpperCase())
)
const publicKey = makeValidator(value => {
  try {
    return createPublicKey({ key: Buffer.from(value, 'base64'), format: 'der', type: 'spki' })
  } catch {
    throw new EnvError('must be a public key in base64, as the Play Console shows it')
  }
})

export class ConfigError extends Error {}

function throwConfigError ({ errors }) {
  const problems = Object.entries(errors).map(([name, error]) =>
    `${name} ${error.name === 'EnvMissingError' ? 'is required' : `is invalid: ${error.message}`}`)
  if (problems.length > 0) throw new ConfigError(problems.join('\n'))
}

function readSettings (environment, validators) {
  // A settings file leaves an optional setting empty as often as it leaves it out.
  const givenSettings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''))
  return cleanEnv(givenSettings, validators, { reporter: throwConfigError })
}

export function loadDatabaseUrl (environment) {
  return readSettings(environment, { DATABASE_URL: databaseUrl() }).DATABASE_URL
}

// Each of these settings has no effect without the other one.
const PREREQUISITES = {
  APP_STORE_SANDBOX_HOSTS: 'APP_STORE_BUNDLE_ID',
  APPLE_TEAM_ID: 'APP_STORE_BUNDLE_ID',
  PLAY_STORE_PUBLIC_KEY: 'PLAY_STORE_PACKAGE_NAME',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'PLAY_STORE_PACKAGE_NAME'
}

/** A part whose settings are absent is undefined. */
function buildStoreConfig (settings) {
  for (const [name, prerequisite] of Object.entries(PREREQUISITES)) {
    if (settings[name] && !settings[prerequisite]) {
      throw new ConfigError(`${prerequisite} is required when ${name} is set`)
    }
  }
  const { APP_STORE_BUNDLE_ID: bundleId, PLAY_STORE_PACKAGE_NAME: packageName } = settings
  const { PLAY_STORE_PUBLIC_KEY: publicKey, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints } = settings
  return {
    appStore: bundleId && { bundleId, sandboxHostEmails: settings.APP_STORE_SANDBOX_HOSTS ?? [] },
    playStore: publicKey && { packageName, publicKey },
    iosAppId: settings.APPLE_TEAM_ID && `${settings.APPLE_TEAM_ID}.${bundleId}`,
    androidApp: fingerprints && { packageName, certificateFingerprints: fingerprints }
  }
}

/** Throws a ConfigError that names every missing or invalid setting. */
export function loadConfig (environment) {
  const settings = readSettings(environment, {
    DATABASE_URL: databaseUrl(),
    DATABASE_POOL_SIZE: poolSize({ default: 10 }),
    PUBLIC_URL: origin(),
    SMTP_URL: smtpUrl(),
    MAIL_FROM: mailbox(),
    STORAGE_DIRECTORY: directory(),
    SECRET_KEY: secretKey(),
    PORT: port({ default: 3000 }),
    HOST: host({ default: '127.0.0.1' }),
    TRUST_PROXY: proxyCount({ default: 0 }),
    LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
    GUEST_PAGE_DIRECTORY: directory({ default: DEFAULT_GUEST_PAGE_DIRECTORY }),
    OPERATOR_NAME: str({ default: 'Unspool' }),
    SUPPORT_EMAIL: email({ default: undefined }),
    APP_STORE_BUNDLE_ID: appId({ default: undefined }),
    APP_STORE_SANDBOX_HOSTS: emailList({ default: undefined }),
    APPLE_TEAM_ID: teamId({ default: undefined }),
    PLAY_STORE_PACKAGE_NAME: appId({ default: undefined }),
    PLAY_STORE_PUBLIC_KEY: publicKey({ default: undefined }),
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintList({ default: undefined })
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
    guestPageDirectory: settings.GUEST_PAGE_DIRECTORY,
    operatorName: settings.OPERATOR_NAME,
    supportEmail: settings.SUPPORT_EMAIL ?? settings.MAIL_FROM.match(/[^\s<]+@[^\s>]+/g).at(-1),
    ...buildStoreConfig(settings)
  }
}
