import { createFakeLiveActivity } from '#test/fakes/live-activity.js'

import { createFakeBilling } from './billing.js'
import { createFakeCamera } from './camera.jsx'
import { createFakeDatePicker } from './date-picker.jsx'
import { createFakeFiles } from './files.js'
import { createFakeHaptics } from './haptics.js'
import { createFakeImagePicker } from './image-picker.js'
import { createFakeNotifications } from './notifications.js'
import { createFakePhotoLibrary } from './photo-library.js'
import { createFakeSharing } from './sharing.js'
import { createFakeUncaughtErrors } from './uncaught-errors.js'

export function createFakeServices ({ serverUrl }) {
  return {
    serverUrl,
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    datePicker: createFakeDatePicker(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    liveActivity: createFakeLiveActivity(),
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary(),
    sharing: createFakeSharing(),
    uncaughtErrors: createFakeUncaughtErrors()
  }
}
