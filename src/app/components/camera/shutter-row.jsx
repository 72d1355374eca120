// The camera's bottom row: a slot, the shutter, the front/back switch and the last shot.
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated'

import { IconButton } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { createDoubleTapFilter } from '#shared/double-tap.js'
import { colors, sizes, spacing } from '#shared/tokens.js'

import { useChangeAnimation } from './use-change-animation.js'

const SHUTTER_SIZE = 80
const DROP_DISTANCE = 72

export function ShutterRow ({ camera, leading, canShoot, isEmpty, onShoot, trailing }) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>{leading}</View>
      <Shutter disabled={!canShoot || !camera.isReady} isEmpty={isEmpty} onPress={onShoot} />
      <View style={[styles.side, styles.trailing, camera.isCapturing && styles.inert]}>
        {camera.canSwitch && (
          <IconButton
            icon='camera-flip-outline'
            label='Switch camera'
            onPress={() => camera.switchFacing()}
          />
        )}
        {trailing}
      </View>
    </View>
  )
}

// It dims only when the roll is empty: dimming between two shots would flicker.
function Shutter ({ disabled, isEmpty, onPress }) {
  const [acceptTap] = useState(createDoubleTapFilter)

  // A click has no `nativeEvent.timestamp`.
  function handlePress (event) {
    if (acceptTap(event.nativeEvent.timestamp ?? event.timeStamp)) onPress()
  }

  return (
    <Pressable
      role='button'
      aria-label='Take photo'
      disabled={disabled}
      style={[styles.ring, isEmpty && styles.emptyRing]}
      onPress={handlePress}
    >
      {({ pressed }) => (
        <View style={[styles.disc, pressed && styles.pressedDisc, isEmpty && styles.emptyDisc]} />
      )}
    </Pressable>
  )
}

/** Children are the picture of the shot `shotId`, which drops in from above when that changes. */
export function LastShotButton ({ label, shotId, onPress, children }) {
  const progress = useChangeAnimation(shotId)
  const distance = useReducedMotion() ? 0 : 1
  const dropStyle = useAnimatedStyle(() => {
    const remaining = (1 - progress.value) * distance
    return {
      opacity: Math.min(1, progress.value * 3),
      transform: [{ translateY: -DROP_DISTANCE * remaining }, { scale: 1 + 0.6 * remaining }]
    }
  })

  return (
    <Touchable aria-label={label} style={styles.lastShot} onPress={onPress}>
      <Icon name='filmstrip' size={20} color='textSecondary' />
      {children && <Animated.View style={[styles.picture, dropStyle]}>{children}</Animated.View>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end', gap: spacing.xs },
  // Switching or leaving the camera would abort the capture.
  inert: { pointerEvents: 'none' },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 5,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.dark.text,
    boxShadow: `0 0 18px ${colors.dark.border}`
  },
  emptyRing: { borderColor: colors.dark.border, boxShadow: 'none' },
  disc: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: colors.dark.accent },
  pressedDisc: { transform: [{ scale: 0.88 }] },
  emptyDisc: { backgroundColor: colors.dark.divider },
  lastShot: {
    width: sizes.touchTarget,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.dark.text,
    backgroundColor: colors.dark.filmFrame
  },
  picture: { position: 'absolute', inset: 0 }
})
