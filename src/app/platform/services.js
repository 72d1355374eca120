import { createBilling } from './billing.js'
import { createCamera } from './camera.jsx'
import { createDatePicker } from './date-picker.jsx'
import { createFiles } from './files.js'
import { createHaptics } from './haptics.js'
import { createImagePicker } from './image-picker.js'
import { createLiveActivity } from './live-activity.js'
import { createNotifications } from './notifications.js'
import { createPhotoLibrary } from './photo-library.js'
import { createSharing } from './sharing.js'
import { createUncaughtErrors } from './uncaught-errors.js'

/** The phone's real services. Call it once, while the entry module is evaluated. */
export function createServices () {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the bundle was built')

  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    billing: createBilling(),
    camera: createCamera(),
    datePicker: createDatePicker(),
    files: createFiles(),
    haptics: createHaptics(),
    imagePicker: createImagePicker(),
    liveActivity: createLiveActivity(),
    notifications: createNotifications(),
    photoLibrary: createPhotoLibrary(),
    sharing: createSharing(),
    uncaughtErrors: createUncaughtErrors()
  }
}
