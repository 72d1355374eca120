// Drives the guest's screens and the test camera in the app's preview.

// The preview renders the viewfinder and each shot on the CPU, which blocks the page.
export const RENDER_TIMEOUT_MS = 120_000

/** Opens the event's link in the app, on the phone of `guest` when one is given. */
export async function openEventInApp ({ openApp, event, guest, ...options }) {
  // The script also runs on about:blank, which has no storage.
  const initScript = guest &&
    `if (location.protocol === 'http:') localStorage.setItem('device-token', '${guest.deviceToken}')`
  const page = await openApp({ path: `/j/${event.join_code}`, initScript, ...options })
  page.setDefaultTimeout(RENDER_TIMEOUT_MS)
  return page
}

export async function takeShotInApp (page, { expectedShotsLeft }) {
  await page.getByRole('button', { name: 'Take photo' }).click()
  await page.getByRole('status', { name: new RegExp(`^${expectedShotsLeft} shots? left`) }).waitFor()
}

export function setCameraAccessError (page, code) {
  return page.evaluate(code => globalThis.previewServices.camera.setAccessError(code), code)
}
