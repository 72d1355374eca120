import { OtpInput } from 'react-native-otp-entry'

import { Field } from '#app/components/common/field.jsx'
import { createThemedStyles, useColors } from '#app/styles/theme.jsx'
import { fontFamilies, fontSizes, sizes, spacing } from '#shared/tokens.js'

export const CODE_LENGTH = 6

// A number pad types the digits of its language. These are the Arabic, Persian, Devanagari, Bengali
// and full-width ranges, by the code point of their zero.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10]

function convertToAsciiDigit (character) {
  const codePoint = character.codePointAt(0)
  const zero = ZERO_CODE_POINTS.find(zero => codePoint >= zero && codePoint <= zero + 9)
  return zero ? String(codePoint - zero) : character
}

// Pasted text may be the whole subject line, or a code with spaces.
function extractDigits (input) {
  const text = [...input].map(convertToAsciiDigit).join('')
  const code = text.match(/\b\d{6}\b/)?.[0] ?? text.replace(/\D/g, '')
  return code.slice(0, CODE_LENGTH)
}

export function CodeField ({ ref, error, onChange }) {
  const styles = useStyles()
  const colors = useColors()

  return (
    <Field label='Code' error={error}>
      <OtpInput
        ref={ref}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.accent}
        onTextChange={onChange}
        textInputProps={{
          'aria-label': 'Code',
          maxLength: undefined,
          onChangeText: text => ref.current.setValue(extractDigits(text))
        }}
        textProps={{ allowFontScaling: false }}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: { ...styles.digit, ...(error && styles.invalid) },
          pinCodeTextStyle: styles.digitText
        }}
      />
    </Field>
  )
}

const useStyles = createThemedStyles(colors => ({
  digits: { gap: spacing.sm },
  digit: {
    flex: 1,
    width: 'auto',
    height: 64,
    borderRadius: 0,
    borderWidth: sizes.border,
    borderColor: colors.text,
    backgroundColor: colors.backgroundElevated
  },
  invalid: { borderColor: colors.error },
  digitText: { color: colors.text, fontFamily: fontFamilies.display, fontSize: fontSizes.headlineLarge }
}))
