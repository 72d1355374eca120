// The dark page of a camera: a 3:4 viewfinder that shrinks to fit, and the controls below it.
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '#app/components/common/button.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { colors, spacing } from '#shared/tokens.js'

import { useChangeAnimation } from './use-change-animation.js'

/** `camera` is from `useCamera`. `overlay` lies over the viewfinder; children are the controls. */
export function CameraLayout ({ camera, look, header, overlay, children }) {
  const { Viewfinder } = useServices().camera
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const blinkProgress = useChangeAnimation(camera.captureCount)
  const blinkStyle = useAnimatedStyle(() => ({ opacity: 1 - blinkProgress.value }))

  return (
    <View style={styles.screen}>
      <Page theme='dark' header={header} banner={null} isScrollable={false}>
        <View style={[styles.viewport, { height: width * 4 / 3 }]}>
          <View style={styles.frame}>
            {camera.viewfinderProps && (
              <View accessible role='img' aria-label='Viewfinder' style={styles.fill}>
                {!camera.isReady && <ActivityIndicator color={colors.dark.text} style={styles.fill} />}
                <Viewfinder {...camera.viewfinderProps} look={look} style={styles.fill} />
              </View>
            )}
            <Animated.View style={[styles.fill, styles.blink, blinkStyle]} />
            {camera.canFlash && <FlashSwitch isOn={camera.isFlashOn} onPress={() => camera.toggleFlash()} />}
          </View>
          {overlay}
        </View>
        <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          {children}
        </View>
      </Page>
      {camera.isScreenFlashing && <View testID='screen-flash' style={[styles.fill, styles.screenFlash]} />}
    </View>
  )
}

function FlashSwitch ({ isOn, onPress }) {
  return (
    <IconButton
      role='switch'
      aria-checked={isOn}
      label='Flash'
      icon={isOn ? 'flash' : 'flash-off-outline'}
      color={isOn ? 'accentForeground' : 'text'}
      style={[styles.flash, isOn && styles.flashOn]}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  viewport: { flexShrink: 1, alignItems: 'center' },
  frame: { height: '100%', aspectRatio: 3 / 4, overflow: 'hidden', backgroundColor: colors.dark.film },
  fill: { position: 'absolute', inset: 0 },
  blink: { backgroundColor: colors.dark.background, pointerEvents: 'none' },
  screenFlash: { backgroundColor: colors.dark.screenFlash },
  flash: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: colors.dark.backgroundElevated
  },
  flashOn: { backgroundColor: colors.dark.accent },
  controls: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm
  }
})
