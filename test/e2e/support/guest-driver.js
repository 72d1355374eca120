// Operates the guest page as a guest does: by role, label and visible text.

export function getShutter (page) {
  return page.getByRole('button', { name: 'Take photo' })
}

function getCounter (page) {
  return page.getByRole('status', { name: 'Shots left' })
}

export async function getShotsLeft (page) {
  return Number(await getCounter(page).textContent())
}

export async function waitForShotsLeft (page, shotsLeft) {
  await getCounter(page).filter({ hasText: String(shotsLeft).padStart(2, '0') }).waitFor()
}

export async function waitForHeading (page, name) {
  await page.getByRole('heading', { name }).waitFor()
}

export async function waitForShutter (page) {
  await page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor()
}

export async function submitJoinForm (page, name = 'Zoë') {
  await page.getByLabel('Your name').fill(name)
  await page.getByRole('button', { name: 'Pick up the camera' }).click()
}

export async function joinAsGuest (page, name) {
  await submitJoinForm(page, name)
  await waitForShutter(page)
}

export async function takeShot (page) {
  const shotsLeft = await getShotsLeft(page)
  await getShutter(page).click()
  await waitForShotsLeft(page, shotsLeft - 1)
}

export async function takeShots (page, shotCount) {
  for (let index = 0; index < shotCount; index++) await takeShot(page)
}

async function waitForUploadStatus (page, text) {
  await page.getByRole('status', { name: 'Uploads' }).getByText(text, { exact: true }).waitFor()
}

export async function waitForAllSent (page) {
  await waitForUploadStatus(page, 'All sent')
}

export async function waitForPendingCount (page, pendingCount) {
  await waitForUploadStatus(page, `${pendingCount} pending`)
}

export async function selectLook (page, label) {
  await page.getByRole('radio', { name: label }).check()
}

export async function openRoll (page) {
  await page.getByRole('button', { name: 'My roll', exact: true }).click()
}

export function getRollItems (page) {
  return page.getByRole('list', { name: 'Your shots' }).getByRole('listitem')
}

export function getAlbumPhotos (page) {
  return page.getByRole('button', { name: /^Photo \d+ by / })
}

export function getAlbumPhoto (page, photoNumber) {
  return page.getByRole('button', { name: `Photo ${photoNumber} by ` })
}

export function getViewer (page) {
  return page.getByRole('dialog', { name: 'Photo viewer' })
}

export async function waitForViewerPosition (page, position) {
  await getViewer(page).getByRole('status', { name: 'Position' }).filter({ hasText: position }).waitFor()
}

// The reveal is an animation without text, so its blurred covers are found by class.
export function getRevealCovers (page) {
  return page.locator('.photo-tile-cover')
}

export async function waitForSharpAlbum (page) {
  await getAlbumPhotos(page).first().waitFor()
  await getRevealCovers(page).first().waitFor({ state: 'detached' })
}

export async function openViewer (page, photoNumber) {
  await getAlbumPhoto(page, photoNumber).click()
  await getViewer(page).waitFor()
}

export async function scrollToPhoto (page, photoNumber) {
  await page.waitForFunction(number => {
    const tile = document.querySelector(`[aria-label^="Photo ${number} by"]`)
    if (tile) tile.scrollIntoView({ block: 'center' })
    else window.scrollBy(0, window.innerHeight)
    return tile
  }, photoNumber)
}
