import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { useIsScreenActive, useScreenOverlay } from '#app/hooks/use-screen.js'
import { colors, durationsMs, spacing } from '#shared/tokens.js'

import { Text } from './text.jsx'
import { useSheetFade } from './use-sheet-fade.jsx'

const ANIMATION_CONFIG = { duration: durationsMs.geometry }

/**
 * A bottom sheet as tall as its content. The content is mounted afresh on each opening, in a portal
 * above the screens, so it has the light theme and no route parameters. The sheet hides while
 * another screen covers its own.
 */
export function Sheet ({ isOpen, ...props }) {
  const isShown = useIsScreenActive() && Boolean(isOpen)
  const [presentation, setPresentation] = useState({ key: 0, isShown: false, isMounted: false })

  if (isShown !== presentation.isShown) {
    const opening = isShown && { key: presentation.key + 1, isMounted: true }
    setPresentation({ ...presentation, ...opening, isShown })
  }

  const unmount = () => setPresentation(latest => ({ ...latest, isMounted: false }))

  return presentation.isMounted && (
    <PresentedSheet key={presentation.key} isOpen={isShown} onHidden={unmount} {...props} />
  )
}

function PresentedSheet ({ isOpen, title, isDismissible = true, onClose, onHidden, children }) {
  const modalRef = useRef(null)
  const latestPropsRef = useRef({ isOpen, onClose })
  const { FadeContainer, fadeOutMs } = useSheetFade(isOpen)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))

  useEffect(() => {
    latestPropsRef.current = { isOpen, onClose }
  })

  useEffect(() => {
    Keyboard.dismiss()
    if (isOpen) {
      modalRef.current.present()
      return
    }

    const timer = setTimeout(() => modalRef.current.dismiss(), fadeOutMs)
    return () => clearTimeout(timer)
  }, [isOpen, fadeOutMs])

  // The library may call an earlier render's handler, also after an unmount, hence the refs.
  const requestClose = useCallback(() => {
    if (latestPropsRef.current.isOpen) latestPropsRef.current.onClose()
  }, [])

  function handleDismiss () {
    if (!modalRef.current) return
    onHidden()
    requestClose()
  }

  useScreenOverlay(isOpen)
  useBackHandler(() => isDismissible && onClose(), { enabled: isOpen })

  // A press keeps the sheet at index 0, so that it closes through `isOpen`, with the fade.
  const renderBackdrop = useCallback(props => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isDismissible ? 0 : 'none'}
      onPress={requestClose}
      accessibilityLabel='Dismiss'
      style={[props.style, styles.backdrop]}
    />
  ), [isDismissible, requestClose])

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole='none'
      accessibilityLabel={null}
      stackBehavior='push'
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={false}
      containerComponent={FadeContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
        <View
          role='dialog'
          aria-label={title}
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
            !isOpen && styles.closing
          ]}
        >
          {title && <Text variant='headlineSmall'>{title}</Text>}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

function SheetBackground ({ style }) {
  return <View style={[style, styles.background]} />
}

function SheetHandle () {
  return <View style={styles.indicatorArea}><View style={styles.indicator} /></View>
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.light.backdrop },
  background: { backgroundColor: colors.light.backgroundElevated, pointerEvents: 'none' },
  indicatorArea: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.lg },
  indicator: { width: 40, height: 3, backgroundColor: colors.light.border },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
  closing: { pointerEvents: 'none' }
})
