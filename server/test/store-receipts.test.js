// The real verifiers, with keys and certificate chains made here.

import assert from 'node:assert/strict'
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto'
import { beforeEach, describe, test } from 'node:test'

import { createReceiptVerifier } from '#src/payments/receipt-verifier.js'
import {
  createAppStoreSigner, createRootCertificate, getFingerprint
} from '#test/support/app-store-signer.js'
import { createPayment, submitReceipt } from '#test/support/payments.js'
import { shareTestServer } from '#test/support/test-server.js'

const APP_ID = 'app.unspool'
const REVIEW_EMAIL = 'review@example.com'

const root = await createRootCertificate()
const otherRoot = await createRootCertificate()
const signAsAppStore = await createAppStoreSigner({ root })
const playKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })
const otherPlayKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })

const server = shareTestServer()

beforeEach(() => {
  Object.assign(server.services.receiptVerifier, createReceiptVerifier({
    appStore: { bundleId: APP_ID, sandboxHostEmails: [REVIEW_EMAIL], rootFingerprint: getFingerprint(root) },
    playStore: { packageName: APP_ID, publicKey: playKeys.publicKey }
  }))
})

function buildTransaction (payment, changes) {
  return {
    transactionId: `transaction-${payment.id}`,
    bundleId: APP_ID,
    productId: payment.product_id,
    appAccountToken: payment.id.toUpperCase(),
    environment: 'Production',
    ...changes
  }
}

async function createAppStoreReceipt (payment, { chain, ...changes } = {}) {
  const signPayload = chain ? await createAppStoreSigner({ root, ...chain }) : signAsAppStore
  return signPayload(buildTransaction(payment, changes))
}

function createPlayReceipt (payment, { privateKey = playKeys.privateKey, ...changes } = {}) {
  const originalJson = JSON.stringify({
    packageName: APP_ID,
    productId: payment.product_id,
    purchaseState: 0,
    purchaseToken: `token-${payment.id}`,
    obfuscatedProfileId: payment.id,
    ...changes
  })
  const signature = sign('sha1', Buffer.from(originalJson), privateKey).toString('base64')
  return JSON.stringify({ original_json: originalJson, signature })
}

const encodeSegment = value => Buffer.from(JSON.stringify(value)).toString('base64url')

async function openPayment (eventOptions) {
  const event = await server.createEvent(eventOptions)
  return { event, host: event.host, payment: await createPayment(server, event, 75) }
}

/** Buys tier 75 with the receipt that `createReceipt(payment)` returns. */
async function purchaseTier ({ client = server, store, createReceipt, ...eventOptions }) {
  const { event, host, payment } = await openPayment(eventOptions)
  const receipt = await createReceipt(payment)
  const response = await submitReceipt(client, { host, payment, store, receipt })
  return { ...response, tier: (await server.getEvent(event)).tier }
}

function testRefusals (store, refusals) {
  for (const [description, createReceipt, expectedMessage] of refusals) {
    test(`refuses ${description} and keeps the tier`, async () => {
      const { status, body, tier } = await purchaseTier({ store, createReceipt })
      assert.deepEqual([status, body.error.code, tier], [422, 'invalid_receipt', 5])
      assert.match(body.error.message, expectedMessage)
    })
  }
}

describe('App Store receipts', () => {
  const withChanges = changes => payment => createAppStoreReceipt(payment, changes)

  test('applies a valid transaction', async () => {
    const { status, tier } = await purchaseTier({ createReceipt: createAppStoreReceipt })
    assert.deepEqual([status, tier], [200, 75])
  })

  test('accepts a sandbox transaction from a listed host', async () => {
    const host = await server.createHost({ email: REVIEW_EMAIL })
    const { tier } = await purchaseTier({ host, createReceipt: withChanges({ environment: 'Sandbox' }) })
    assert.equal(tier, 75)
  })

  for (const [price, currency, amountMinor] of [[22_990, 'EUR', 2299], [3_000_000, 'JPY', 3000]]) {
    test(`records a price of ${price} ${currency} milliunits as ${amountMinor} minor units`, async () => {
      const { body } = await purchaseTier({ createReceipt: withChanges({ price, currency }) })
      assert.deepEqual([body.payment.amount_minor, body.payment.currency], [amountMinor, currency])
    })
  }

  async function createAlteredReceipt (payment) {
    const cheaperReceipt = await createAppStoreReceipt(payment, { productId: 'guests_5_to_25' })
    const payload = encodeSegment(buildTransaction(payment, { signedDate: Date.now() }))
    return cheaperReceipt.split('.').with(1, payload).join('.')
  }

  async function createUnsignedReceipt (payment) {
    const [header, payload] = (await createAppStoreReceipt(payment)).split('.')
    const { x5c } = JSON.parse(Buffer.from(header, 'base64url'))
    return `${encodeSegment({ alg: 'none', x5c })}.${payload}.`
  }

  testRefusals('app_store', [
    ['a wrong root', withChanges({ chain: { root: otherRoot } }), /pinned root/],
    ['a chain that only presents the pinned root',
      withChanges({ chain: { root: otherRoot, presentedRoot: root } }), /not issued/],
    ['an intermediate that is no authority',
      withChanges({ chain: { intermediate: { isAuthority: false } } }), /not issued/],
    ['a leaf without the receipt extension', withChanges({ chain: { leaf: { oid: null } } }), /extension/],
    ['an intermediate without its extension',
      withChanges({ chain: { intermediate: { oid: null } } }), /extension/],
    ['an expired leaf', withChanges({ chain: { leaf: { notAfter: new Date('2021') } } }), /signedDate/],
    ['an altered payload', createAlteredReceipt, /signature/],
    ['an unsigned token', createUnsignedReceipt, /"alg"/],
    ['another app', withChanges({ bundleId: 'app.other' }), /bundleId/],
    ['a cheaper product', withChanges({ productId: 'guests_5_to_25' }), /productId/],
    ['another payment\'s receipt', withChanges({ appAccountToken: randomUUID() }), /appAccountToken/],
    ['a receipt without a payment id', withChanges({ appAccountToken: undefined }), /appAccountToken/],
    ['a revoked transaction', withChanges({ revocationDate: Date.now() }), /revocationDate/],
    ['a sandbox transaction from an unlisted host', withChanges({ environment: 'Sandbox' }), /Sandbox/],
    ['an Xcode transaction', withChanges({ environment: 'Xcode' }), /Xcode/],
    ['text that is no JWS', () => 'receipt', /JWS/]
  ])
})

describe('Play receipts', () => {
  const withChanges = changes => payment => createPlayReceipt(payment, changes)
  const createAlteredReceipt = payment =>
    createPlayReceipt(payment, { productId: 'guests_5_to_25' }).replace('5_to_25', '5_to_75')

  test('applies a valid purchase', async () => {
    const { status, tier } = await purchaseTier({ store: 'play_store', createReceipt: createPlayReceipt })
    assert.deepEqual([status, tier], [200, 75])
  })

  testRefusals('play_store', [
    ['a wrong key', withChanges({ privateKey: otherPlayKeys.privateKey }), /signature/],
    ['an altered payload', createAlteredReceipt, /signature/],
    ['another app', withChanges({ packageName: 'app.other' }), /packageName/],
    ['a cheaper product', withChanges({ productId: 'guests_5_to_25' }), /productId/],
    ['another payment\'s receipt', withChanges({ obfuscatedProfileId: randomUUID() }), /ProfileId/],
    ['a pending purchase', withChanges({ purchaseState: 4 }), /purchaseState/],
    ['a cancelled purchase', withChanges({ purchaseState: 1 }), /purchaseState/],
    ['text that is no JSON', () => 'receipt', /verification failed/]
  ])
})

describe('App Store notifications', () => {
  async function sendNotification (payment, notification, signPayload = signAsAppStore) {
    const data = { signedTransactionInfo: await createAppStoreReceipt(payment) }
    const body = { signedPayload: await signPayload({ data, ...notification }) }
    return server.request(null, 'POST', '/store-notifications/app-store', { body })
  }

  async function submitOrder ({ host, payment }) {
    return submitReceipt(server, { host, payment, receipt: await createAppStoreReceipt(payment) })
  }

  /** Pays, sends the notifications in order, and returns the payment's status and the tier. */
  async function payAndNotify (notifications) {
    const order = await openPayment()
    await submitOrder(order)
    for (const notification of notifications) {
      assert.equal((await sendNotification(order.payment, notification)).status, 200)
    }
    const { body } = await submitOrder(order)
    return [body.payment.status, body.event.tier]
  }

  const refund = { notificationType: 'REFUND', signedDate: Date.now() - 2000 }
  const reversal = { notificationType: 'REFUND_REVERSED', signedDate: Date.now() - 1000 }

  test('a refund marks the payment and keeps the tier', async () => {
    assert.deepEqual(await payAndNotify([refund]), ['refunded', 75])
  })

  test('a reversal marks the payment paid again', async () => {
    assert.deepEqual(await payAndNotify([refund, reversal]), ['paid', 75])
  })

  test('a refund that is repeated after its reversal has no effect', async () => {
    assert.deepEqual(await payAndNotify([refund, reversal, refund]), ['paid', 75])
  })

  test('another notification type has no effect', async () => {
    assert.deepEqual(await payAndNotify([{ notificationType: 'CONSUMPTION_REQUEST' }]), ['paid', 75])
  })

  test('a receipt that was refunded before its submission is refused', async () => {
    const order = await openPayment()
    await sendNotification(order.payment, refund)
    const { status } = await submitOrder(order)
    assert.deepEqual([status, (await server.getEvent(order.event)).tier], [422, 5])
  })

  test('a notification under a wrong root is refused', async () => {
    const { payment } = await openPayment()
    const signPayload = await createAppStoreSigner({ root: otherRoot })
    const { status } = await sendNotification(payment, refund, signPayload)
    assert.equal(status, 422)
  })
})

describe('the production entry', () => {
  const createDevReceipt = payment => `dev-receipt:${payment.id}`
  const STORE_SETTINGS = {
    APP_STORE_BUNDLE_ID: APP_ID,
    PLAY_STORE_PACKAGE_NAME: APP_ID,
    PLAY_STORE_PUBLIC_KEY: playKeys.publicKey.export({ format: 'der', type: 'spki' }).toString('base64')
  }

  async function spawnProcess (t, settings) {
    const serverProcess = await server.spawnProcess({ settings })
    t.after(() => serverProcess.stop())
    return serverProcess
  }

  async function purchaseInBothStores (client) {
    const results = await Promise.all(['app_store', 'play_store'].map(store =>
      purchaseTier({ client, store, createReceipt: createDevReceipt })))
    return results.map(({ body, tier }) => [body.error.code, tier])
  }

  test('refuses the dev fake\'s receipt', async t => {
    const results = await purchaseInBothStores(await spawnProcess(t, STORE_SETTINGS))
    assert.deepEqual(results, [['invalid_receipt', 5], ['invalid_receipt', 5]])
  })

  test('returns store_not_configured without store settings', async t => {
    const results = await purchaseInBothStores(await spawnProcess(t))
    assert.deepEqual(results, [['store_not_configured', 5], ['store_not_configured', 5]])
  })

  test('trusts no root but Apple\'s', async t => {
    const client = await spawnProcess(t, STORE_SETTINGS)
    const { body } = await purchaseTier({ client, createReceipt: createAppStoreReceipt })
    assert.match(body.error.message, /pinned root/)
  })

  test('verifies a Play purchase with PLAY_STORE_PUBLIC_KEY', async t => {
    const client = await spawnProcess(t, STORE_SETTINGS)
    const { tier } = await purchaseTier({ client, store: 'play_store', createReceipt: createPlayReceipt })
    assert.equal(tier, 75)
  })
})
