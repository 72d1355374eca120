import { useContext, useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { ScreenContext, useIsScreenActive } from './use-screen.js'

/** Handles Android's back button while the screen is active. The handler enabled last wins. */
export function useAndroidBackButton (onBack, { enabled }) {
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

/** Takes over going back: Android's button calls `onBack`, and no swipe leaves the screen. */
export function useBackHandler (onBack, { enabled = true } = {}) {
  const { blockSwipe } = useContext(ScreenContext)

  useAndroidBackButton(onBack, { enabled })
  useEffect(() => {
    if (enabled) return blockSwipe()
  }, [enabled, blockSwipe])
}
