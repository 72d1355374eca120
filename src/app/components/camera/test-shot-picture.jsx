import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

import { useTestShotSources } from './use-test-shots.js'

/** Fills its parent with the shot in the look that it was taken in. */
export function TestShotPicture ({ shot }) {
  const sources = useTestShotSources(shot.id)

  // The default disk cache would keep a copy of a deleted shot.
  return <Image source={sources[shot.look]} cachePolicy='memory' accessibilityLabel='' style={styles.picture} />
}

const styles = StyleSheet.create({
  picture: { flex: 1 }
})
