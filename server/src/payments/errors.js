import { ApiError } from '#src/errors.js'

export function createInvalidReceiptError (message) {
  return new ApiError({ status: 422, code: 'invalid_receipt', message })
}

export function createStoreNotConfiguredError (store) {
  return new ApiError({
    status: 503,
    code: 'store_not_configured',
    message: `store ${store} has no settings on this server`
  })
}

export function assertReceiptField ({ name, actual, expected }) {
  if (actual !== expected) {
    throw createInvalidReceiptError(`${name} is ${actual}, expected ${expected}`)
  }
}
