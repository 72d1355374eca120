import { Image } from 'expo-image'
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { PhotoImage } from '#app/components/common/photo-image.jsx'
import { useDeviceHeaders } from '#app/guest/guest-sessions-provider.jsx'

/** Fills its parent with the blurred copy of a roll tile: this phone's, or else the server's. */
export function ShotPicture ({ shot: { tile, photo } }) {
  const headers = useDeviceHeaders()
  const source = useMemo(() => ({ uri: tile }), [tile])

  if (!tile) return <PhotoImage path={photo.blurred_url} headers={headers} style={StyleSheet.absoluteFill} />
  return <Image source={source} cachePolicy='memory' accessibilityLabel='' style={StyleSheet.absoluteFill} />
}
