import { useWindowDimensions } from 'react-native'

const MAX_REGULAR_FONT_SCALE = 1.3

/** True at the system text sizes where a row has no room for anything beside its text. */
export function useIsLargeText () {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
}
