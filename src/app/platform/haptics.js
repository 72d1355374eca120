import * as Haptics from 'expo-haptics'

// A phone without a vibration motor rejects; the action that asked for feedback must not fail.
const ignoreError = () => {}

export function createHaptics () {
  return {
    playShutter () {
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid).catch(ignoreError)
    },
    playSelection () {
      Haptics.selectionAsync().catch(ignoreError)
    },
    playSuccess () {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError)
    },
    playError () {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError)
    }
  }
}
