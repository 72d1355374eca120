// Renders the history as a stack. Covered screens stay mounted, so that going back finds a list at
// its position and a form with its answers.
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react'
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
  Easing, ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming
} from 'react-native-reanimated'
import { useLocation, useNavigationType } from 'react-router-native'

import { useAndroidBackButton } from '#app/hooks/use-back-handler.js'
import { ScreenContext, useGoBack } from '#app/hooks/use-screen.js'
import { ROUTES } from '#app/routes.js'
import { colors, durationsMs } from '#shared/tokens.js'

import { BackSwipeEdge } from './back-swipe-edge.jsx'
import { applyNavigation, createHistory, listScreens } from './screen-history.js'

// Android's back button leaves the app from these.
const HOME_PATHS = [ROUTES.events, ROUTES.signIn]

// Under reduced motion the same timing drives a fade.
const TIMING = {
  duration: durationsMs.geometry,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never
}

export function ScreenStack ({ Routes }) {
  const location = useLocation()
  const navigationType = useNavigationType()
  const [history, setHistory] = useState(() => createHistory(location))
  const { entries, poppedEntry } = history

  if (entries.at(-1).location.key !== location.key) {
    setHistory(applyNavigation(history, { location, navigationType }))
  }

  useEffect(() => {
    if (!poppedEntry) return

    const timer = setTimeout(() => setHistory(latest => ({ ...latest, poppedEntry: null })), TIMING.duration)
    return () => clearTimeout(timer)
  }, [poppedEntry])

  const screens = listScreens(history)

  return (
    <View style={styles.stack}>
      {[...screens, ...(poppedEntry ? [poppedEntry] : [])].map(entry => (
        <Screen
          key={entry.screenKey}
          pathname={entry.location.pathname}
          isPushed={entry.isPushed}
          isPopped={entry === poppedEntry}
          isActive={entry === screens.at(-1)}
          canGoBack={entry !== entries[0]}
        >
          <Routes location={entry.location} />
        </Screen>
      ))}
    </View>
  )
}

/** Returns a count, and a function that increments it and returns the matching decrement. */
function useReferenceCount () {
  const [count, setCount] = useState(0)
  const acquire = useCallback(() => {
    setCount(latest => latest + 1)
    return () => setCount(latest => latest - 1)
  }, [])
  return [count, acquire]
}

function Screen ({ pathname, isPushed, isPopped, isActive, canGoBack, children }) {
  const { width } = useWindowDimensions()
  const isMotionReduced = useReducedMotion()
  const progress = useSharedValue(isPushed ? 0 : 1)
  const [swipeBlockCount, blockSwipe] = useReferenceCount()
  const [overlayCount, addOverlay] = useReferenceCount()
  const context = useMemo(
    () => ({ isActive, canGoBack, blockSwipe, addOverlay }),
    [isActive, canGoBack, blockSwipe, addOverlay]
  )

  // On Android the edge belongs to the system, which turns a swipe into a back button press.
  const canSwipeBack = isActive && canGoBack && swipeBlockCount === 0 && Platform.OS !== 'android'

  useEffect(() => {
    progress.value = withTiming(isPopped ? 0 : 1, TIMING)
  }, [isPopped, progress])

  useLayoutEffect(() => {
    if (!isActive) Keyboard.dismiss()
  }, [isActive])

  const animatedStyle = useAnimatedStyle(() => isMotionReduced
    ? { opacity: progress.value }
    : { transform: [{ translateX: (1 - progress.value) * width }] })

  return (
    <Animated.View
      testID={isActive ? 'active-screen' : undefined}
      aria-hidden={!isActive || undefined}
      accessibilityElementsHidden={overlayCount > 0}
      importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
      style={[styles.screen, !isActive && styles.covered, animatedStyle]}
    >
      <ScreenContext value={context}>
        <BackButtonHandler enabled={canGoBack || !HOME_PATHS.includes(pathname)} />
        {children}
        {canSwipeBack && <BackSwipeEdge progress={progress} />}
      </ScreenContext>
    </Animated.View>
  )
}

// As the screen's first child it subscribes first, so that any handler of the page precedes it.
function BackButtonHandler ({ enabled }) {
  useAndroidBackButton(useGoBack(), { enabled })
  return null
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.light.background },
  covered: { pointerEvents: 'none' }
})
