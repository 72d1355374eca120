import { Image } from 'expo-image'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import mountains from '#app/assets/sign-in-mountains.jpg'
import wine from '#app/assets/sign-in-wine.jpg'
import { FilmStrip } from '#app/components/common/film-strip.jsx'
import dogs from '#shared/looks/samples/dogs-retro.webp'
import sunset from '#shared/looks/samples/sunset-retro.webp'
import { spacing } from '#shared/tokens.js'

const SAMPLES = [sunset, dogs, mountains, wine]
const SHORT_WINDOW_HEIGHT = 720

/** A tilted strip that runs off both edges of the page, half developed. */
export function SampleStrip () {
  const { height } = useWindowDimensions()
  const samples = height < SHORT_WINDOW_HEIGHT ? [mountains, ...SAMPLES, mountains] : SAMPLES

  return (
    <View style={styles.clip}>
      <FilmStrip
        frameCount={samples.length}
        renderFrame={index => <Image source={samples[index]} accessibilityLabel='' style={styles.photo} />}
        style={styles.strip}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { marginHorizontal: -spacing.page, paddingVertical: spacing.md, overflow: 'hidden' },
  strip: { marginHorizontal: -40, transform: [{ rotate: '-3deg' }] },
  photo: { flex: 1 }
})
