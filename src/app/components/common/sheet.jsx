import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useBackHandler } from '#app/hooks/use-back-handler.js'
import { useIsScreenActive, useScreenOverlay } from '#app/hooks/use-screen.js'
import { colors, durationsMs, spacing } from '#shared/tokens.js'

import { Text } from './text.jsx'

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
  const isOpenRef = useRef(isOpen)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))

  useEffect(() => {
    isOpenRef.current = isOpen
    Keyboard.dismiss()
    if (isOpen) modalRef.current.present()
    else modalRef.current.dismiss()
  }, [isOpen])

  useScreenOverlay(isOpen)
  useBackHandler(() => isDismissible && onClose(), { enabled: isOpen })

  const renderBackdrop = useCallback(props => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isDismissible ? 'close' : 'none'}
      accessibilityLabel='Dismiss'
      style={[props.style, styles.backdrop]}
    />
  ), [isDismissible])

  // The library may call an earlier render's handler, also after an unmount, hence the refs.
  function handleDismiss () {
    if (!modalRef.current) return
    onHidden()
    if (isOpenRef.current) onClose()
  }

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
  return <View style={styles.gripArea}><View style={styles.grip} /></View>
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.light.backdrop },
  background: { backgroundColor: colors.light.backgroundElevated, pointerEvents: 'none' },
  gripArea: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.lg },
  grip: { width: 40, height: 3, backgroundColor: colors.light.border },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
  closing: { pointerEvents: 'none' }
})
