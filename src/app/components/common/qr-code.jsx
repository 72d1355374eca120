import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { colors } from '#shared/tokens.js'

/** Dark on white with a quiet zone, in either theme, so that every scanner reads it. */
export function QrCode ({ value, size, label }) {
  return (
    <View accessible role='img' aria-label={label}>
      <QRCode
        value={value}
        size={size}
        quietZone={size / 12}
        color={colors.light.ink}
        backgroundColor={colors.light.paper}
      />
    </View>
  )
}
