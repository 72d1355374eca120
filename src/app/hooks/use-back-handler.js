import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useIsScreenActive } from './use-screen.js'

/** Handles Android's back button while the screen is active. The handler enabled last wins. */
export function useBackHandler (onBack, { enabled = true } = {}) {
  const isActive = useIsScreenActive()
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    if (Platform.OS !== 'android' || !enabled || !isActive) return

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [enabled, isActive])
}
