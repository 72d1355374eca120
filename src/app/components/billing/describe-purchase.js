// What each state of a purchase says, and its next step: `pay`, `confirm`, `support` or `done`.

const STORE_NAMES = { app_store: 'the App Store', play_store: 'Google Play' }

export function getPayLabel (price) {
  return price ? `Pay ${price}` : 'Pay'
}

/** `tier` is the event's size once the purchase has succeeded, and the size on order before. */
export function describePurchase ({ status, store, fromTier, tier, price, errorMessage }) {
  const storeName = STORE_NAMES[store]
  const payLabel = getPayLabel(price)
  const keepLabel = `Keep ${fromTier} guests`
  const unchargedNote = `You haven’t been charged, and your event still holds ${fromTier} guests.`

  const descriptions = {
    idle: {
      label: 'One-time payment',
      icon: 'account-multiple-plus-outline',
      title: 'Make room for everyone',
      message: `You pay once, through ${storeName}. No subscription.`,
      action: { type: 'pay', label: payLabel },
      dismissLabel: keepLabel
    },
    purchasing: {
      label: 'Paying',
      title: 'One moment',
      message: `Confirm with ${storeName}, and we’ll make room for ${tier} guests.`,
      action: { type: 'pay', label: 'Paying' }
    },
    confirming: {
      label: 'Confirming',
      title: 'One moment',
      message: 'We’re checking your payment. You won’t be charged again.',
      action: { type: 'confirm', label: 'Checking' }
    },
    succeeded: {
      label: 'Paid',
      icon: 'check',
      title: `Room for ${tier} guests`,
      message: 'Thank you. Your event’s link and QR code stay the same at any size.',
      action: { type: 'done', label: 'Done' }
    },
    cancelled: {
      label: 'Not paid',
      icon: 'cancel',
      title: 'Payment cancelled',
      message: unchargedNote,
      action: { type: 'pay', label: payLabel },
      dismissLabel: keepLabel
    },
    pending: {
      label: 'On hold',
      icon: 'clock-outline',
      title: 'Waiting for approval',
      message: 'Your bank or family organiser has to approve this. Once they have, open Unspool and ' +
        `your event grows to ${tier} guests. Don’t buy another size meanwhile, or you’ll pay for both.`,
      action: { type: 'done', label: 'Done' }
    },
    failed: {
      label: 'Not paid',
      icon: 'alert-outline',
      title: 'Payment didn’t go through',
      message: `${errorMessage ?? `Check your payment method in ${storeName}.`} ${unchargedNote}`,
      action: { type: 'pay', label: 'Try again' },
      dismissLabel: keepLabel
    },
    timed_out: {
      label: 'No answer',
      icon: 'timer-sand',
      title: 'The store took too long',
      message: `We didn’t hear back from ${storeName}. Try again: we look for your payment first, ` +
        'so you won’t pay twice.',
      action: { type: 'pay', label: 'Try again' },
      dismissLabel: 'Not now'
    },
    unavailable: {
      label: 'Not paid',
      icon: 'store-off-outline',
      title: 'The store isn’t available',
      message: `Check that you’re signed in to ${storeName} and can pay there. ${unchargedNote}`,
      action: { type: 'pay', label: 'Try again' },
      dismissLabel: keepLabel
    },
    unconfirmed: {
      label: 'Paid · confirming',
      icon: 'cloud-sync-outline',
      title: 'Your payment is safe',
      message: 'It hasn’t reached Unspool yet. We’ll keep trying whenever the app is open, ' +
        'and you won’t be charged again.',
      action: { type: 'confirm', label: 'Check again' },
      dismissLabel: 'Not now'
    },
    refused: {
      label: 'Needs a check',
      icon: 'alert-outline',
      title: 'Payment not confirmed',
      message: `The receipt from ${storeName} wasn’t accepted, so your event still holds ` +
        `${fromTier} guests. If you were charged, tell us and we’ll put it right.`,
      action: { type: 'support', label: 'Contact support' },
      dismissLabel: 'Not now'
    }
  }

  return descriptions[status]
}
