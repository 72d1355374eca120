import { createAppStoreVerifier } from '#src/payments/app-store-verifier.js'
import { createStoreNotConfiguredError } from '#src/payments/errors.js'
import { createPlayStoreVerifier } from '#src/payments/play-store-verifier.js'

/** `appStore` and `playStore` are each store's settings, undefined when it is not configured. */
export function createReceiptVerifier ({ appStore, playStore }) {
  const verifiers = {
    app_store: appStore && createAppStoreVerifier(appStore),
    play_store: playStore && createPlayStoreVerifier(playStore)
  }

  function getVerifier (store) {
    if (!verifiers[store]) throw createStoreNotConfiguredError(store)
    return verifiers[store]
  }

  return {
    /** Returns `{providerRef, price?}` when `receipt` proves that `payment` is paid, else throws. */
    async verifyReceipt ({ store, receipt, payment, host }) {
      return getVerifier(store).verifyReceipt({ receipt, payment, host })
    },

    async verifyAppStoreNotification (signedPayload) {
      return getVerifier('app_store').verifyNotification(signedPayload)
    }
  }
}
