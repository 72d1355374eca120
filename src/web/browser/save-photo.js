import { padNumber } from '#shared/time-format.js'
import { detectBrowser } from './detect-browser.js'

const DOWNLOAD_URL_LIFETIME_MS = 60_000

/** Wraps JPEG bytes in a File named after the local capture time: unspool-20270619-184205.jpg. */
export function createPhotoFile ({ image, takenAt }) {
  const time = new Date(takenAt)
  const joinNumbers = (...numbers) => numbers.map(number => padNumber(number)).join('')
  const date = joinNumbers(time.getFullYear(), time.getMonth() + 1, time.getDate())
  const clockTime = joinNumbers(time.getHours(), time.getMinutes(), time.getSeconds())
  return new File([image], `unspool-${date}-${clockTime}.jpg`, { type: 'image/jpeg' })
}

export function canShareFiles () {
  const file = new File([], 'photo.jpg', { type: 'image/jpeg' })
  return navigator.canShare?.({ files: [file] }) ?? false
}

export function downloadFile (file) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS)
}

/** Must run within the user activation of a tap. Downloads `file` if the share sheet fails. */
export async function shareFile (file) {
  try {
    // iOS omits "Save Image" when the data has a title or text beside the files.
    await navigator.share({ files: [file] })
  } catch (error) {
    const isCancelled = error.name === 'AbortError'
    if (!isCancelled) downloadFile(file)
  }
}

/**
 * The share sheet is the only route from a page to an iPhone's photo library. Android's has no
 * entry that saves, and its gallery shows downloads.
 */
export function isSavedByShareSheet () {
  return ['ios', 'iosChrome'].includes(detectBrowser().platform) && canShareFiles()
}

export function savePhoto (file) {
  return isSavedByShareSheet() ? shareFile(file) : downloadFile(file)
}
