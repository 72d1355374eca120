import * as Haptics from 'expo-haptics'

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics

// A phone without a vibration motor rejects; the action that asked for feedback must not fail.
const ignoreError = () => {}

export function createHaptics () {
  return {
    playShutter: () => Haptics.impactAsync(ImpactFeedbackStyle.Rigid).catch(ignoreError),
    playSelection: () => Haptics.selectionAsync().catch(ignoreError),
    playSuccess: () => Haptics.notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
    playError: () => Haptics.notificationAsync(NotificationFeedbackType.Error).catch(ignoreError)
  }
}
