import { expect, jest, test } from '@jest/globals'
import * as Haptics from 'expo-haptics'

import { createHaptics } from '#app/platform/haptics.js'

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Rigid: 'rigid' },
  impactAsync: require('@jest/globals').jest.fn()
}))

test('playShutter resolves on a phone without a vibration motor', async () => {
  Haptics.impactAsync.mockRejectedValue(new Error('Haptics are not available'))

  await expect(createHaptics().playShutter()).resolves.toBeUndefined()
})
