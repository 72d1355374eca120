import { Text } from '#app/components/common/text.jsx'
import { getNameLength } from '#shared/names.js'

// In display type a longer name breaks inside words, and fills a small screen.
const MAX_DISPLAY_NAME_LENGTH = 24

/** An event's name as the heading of a card or panel. */
export function EventName ({ name, ...props }) {
  const variant = getNameLength(name) > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'headlineSmall'
  return <Text role='heading' variant={variant} maxFontSizeMultiplier={1.3} {...props}>{name}</Text>
}
