import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useEffectEvent, useState } from 'react'

const NO_REVEAL = { mode: 'none' }
const UNKNOWN_REVEAL = { mode: 'unknown' }
const PENDING_REVEAL = { mode: 'pending' }

/**
 * Plays the reveal the first time that this device shows the album of `revealKey` sharp.
 *
 * `mode` is 'unknown' while storage is read, 'none' when there is nothing to play, 'pending' while
 * the album is blurred, then 'playing' with `startedAt` and the `firstPhotoIndex` in view.
 */
export function useReveal ({ revealKey, photos, getFirstPhotoIndex }) {
  const storageKey = revealKey && `reveal-seen:${revealKey}`
  const [reveal, setReveal] = useState(storageKey ? UNKNOWN_REVEAL : NO_REVEAL)

  useEffect(() => {
    if (!storageKey) return
    AsyncStorage.getItem(storageKey).then(
      isSeen => setReveal(isSeen ? NO_REVEAL : PENDING_REVEAL),
      () => setReveal(NO_REVEAL)
    )
  }, [storageKey])

  // A large album turns sharp page by page, so the reveal waits for the photos in view.
  const startIfSharp = useEffectEvent(() => {
    const firstPhotoIndex = getFirstPhotoIndex()
    if (!photos[firstPhotoIndex]?.thumbnail_url) return

    setReveal({ mode: 'playing', startedAt: Date.now(), firstPhotoIndex })
    // A failed write only plays the reveal again on the next visit.
    AsyncStorage.setItem(storageKey, 'true').catch(() => {})
  })

  useEffect(() => {
    if (reveal.mode === 'pending') startIfSharp()
  }, [reveal.mode, photos])

  return reveal
}
