// What to tell a guest whose camera does not start, for each kind of failure and each platform.
import { mdiCameraLockOutline, mdiCameraOffOutline, mdiOpenInNew, mdiRestartAlert } from '@mdi/js'

const BROWSER_NAMES = { ios: 'Safari', iosChrome: 'Chrome', android: 'Chrome', other: 'your browser' }

const PERMISSION_STEPS = {
  ios: ['Open the page menu in the address bar', 'Choose Website Settings', 'Set Camera to Allow'],
  iosChrome: ['Open the iPhone’s Settings', 'Choose Apps, then Chrome', 'Switch Camera on'],
  android: ['Tap the icon left of the address', 'Choose Permissions', 'Switch Camera on'],
  other: ['Click the icon beside the address', 'Find Camera', 'Set it to Allow']
}

const SYSTEM_PERMISSION_HINTS = {
  ios: 'Still off? Reload this page, or look in Settings, Apps, Safari, Camera.',
  iosChrome: 'Still off? Reload this page, and choose Allow when Chrome asks.',
  android: 'Still off? Reload this page, or look in Settings, Apps, Chrome, Permissions.',
  other: 'Still off? Allow this browser in your system’s privacy settings.'
}

/**
 * Returns `{ icon, title, reason, steps, hint, needsOtherBrowser }`. An in-app browser has no
 * site settings, so a denial there gets the advice to leave it.
 */
export function getCameraAdvice ({ errorKind, platform, isInApp }) {
  const browserName = BROWSER_NAMES[platform]

  if (errorKind === 'unsupported' || (isInApp && errorKind === 'denied')) {
    return {
      icon: mdiOpenInNew,
      title: `Open this in ${platform === 'other' ? 'Safari or Chrome' : browserName}`,
      reason: 'The browser inside this app can’t use your camera.',
      steps: ['Copy the link below', `Open ${browserName}`, 'Paste it in the address bar'],
      needsOtherBrowser: true
    }
  }
  if (errorKind === 'denied') {
    return {
      icon: mdiCameraOffOutline,
      title: 'We can’t reach your camera',
      reason: `To switch the camera on in ${browserName}:`,
      steps: PERMISSION_STEPS[platform],
      hint: SYSTEM_PERMISSION_HINTS[platform]
    }
  }
  if (errorKind === 'missing') {
    return {
      icon: mdiCameraOffOutline,
      title: 'We can’t find a camera',
      reason: 'This device doesn’t seem to have a camera.',
      steps: ['Copy the link below', 'Send it to your phone', 'Open it there'],
      needsOtherBrowser: true
    }
  }
  if (errorKind === 'busy') {
    return {
      icon: mdiCameraLockOutline,
      title: 'Your camera is busy',
      reason: 'Something else is using the camera.',
      steps: ['End any video call', 'Close other apps and tabs that use the camera', 'Come back and try again']
    }
  }
  return {
    icon: mdiRestartAlert,
    title: 'The viewfinder won’t start',
    reason: 'A fresh start usually brings the viewfinder back.',
    steps: [`Close ${browserName} completely`, 'Open it again', 'Come back to this page']
  }
}
