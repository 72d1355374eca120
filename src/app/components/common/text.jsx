import { Text as NativeText } from 'react-native'

import { useColors, useThemeName } from '#app/styles/theme.jsx'
import { fontFamilies, fontSizes, lineHeights } from '#shared/tokens.js'

// Display type is already large, so it scales less than body text does.
const MAX_DISPLAY_SCALE = 1.3
const MAX_TEXT_SCALE = 2

// iOS draws a text shadow only when it has an offset.
const GLOW = { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 8 }

/**
 * @param {object} props
 * @param {keyof typeof variants} [props.variant]
 * @param {string} [props.color] A colour role of the enclosing region.
 */
export function Text ({ variant = 'body', color, align, style, ...props }) {
  const colors = useColors()
  const isDark = useThemeName() === 'dark'
  const isDisplay = variants[variant].fontFamily === fontFamilies.display
  const role = color ?? (variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text')
  const hasGlow = isDark && isDisplay && role === 'text'

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE}
      role={variant.startsWith('headline') ? 'heading' : undefined}
      style={[
        variants[variant],
        { color: colors[role], textAlign: align },
        hasGlow && { ...GLOW, textShadowColor: colors.textGlow },
        style
      ]}
      {...props}
    />
  )
}

function createTextStyle (size, fontFamily = fontFamilies.text) {
  return { fontFamily, fontSize: fontSizes[size], lineHeight: lineHeights[size] }
}

function createDisplayStyle (size, lineHeightRatio) {
  return {
    fontFamily: fontFamilies.display,
    fontSize: fontSizes[size],
    lineHeight: Math.round(fontSizes[size] * lineHeightRatio),
    textTransform: 'uppercase'
  }
}

const variants = {
  body: createTextStyle('body'),
  bodyBold: createTextStyle('body', fontFamilies.textBold),
  secondary: createTextStyle('secondary'),
  title: createTextStyle('title', fontFamilies.textBold),
  label: { ...createTextStyle('label'), letterSpacing: 0.6, textTransform: 'uppercase' },
  button: {
    ...createTextStyle('secondary', fontFamilies.textBold),
    letterSpacing: 0.8,
    textTransform: 'uppercase'
  },
  displayLabel: createDisplayStyle('displayLabel', 1.4),
  headlineSmall: createDisplayStyle('headlineSmall', 1.28),
  headline: createDisplayStyle('headline', 1.22),
  headlineLarge: createDisplayStyle('headlineLarge', 1.22),
  numeralSmall: createDisplayStyle('numeralSmall', 1.2),
  numeral: createDisplayStyle('numeral', 1.15),
  numeralLarge: createDisplayStyle('numeralLarge', 1.15)
}
