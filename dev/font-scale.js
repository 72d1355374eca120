// react-native-web has no system text size: its `fontScale` is always 1, and it ignores
// `allowFontScaling` and `maxFontSizeMultiplier`. This applies all three as React Native does.
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native'

function getScaledStyle ({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }
}

/** Call it before the first render, so that its listener runs before those of the components. */
export function emulateFontScale (fontScale) {
  Dimensions.get('window').fontScale = fontScale
  Dimensions.addEventListener('change', dimensions => { dimensions.window.fontScale = fontScale })

  for (const Component of [Text, TextInput]) {
    const { render } = Component
    Component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref)
  }
}
