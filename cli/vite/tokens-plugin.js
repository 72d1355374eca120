// Writes the design tokens into the guest page's HTML as CSS custom properties.
import { colors, durationsMs, fontSizes, lineHeights, sizes, spacing } from '#shared/tokens.js'

const ROOT_FONT_SIZE_PX = 16

const toKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)
const toPixels = value => `${value}px`
// Type is set in rem, so that it follows the browser's text size.
const toRem = value => `${value / ROOT_FONT_SIZE_PX}rem`

function declareProperties (prefix, tokens, formatValue = String) {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${toKebabCase(name)}:${formatValue(value)};`)
    .join('')
}

function createTokenCss () {
  const metrics = [
    declareProperties('font-size', fontSizes, toRem),
    declareProperties('line-height', lineHeights, toRem),
    declareProperties('space', spacing, toPixels),
    declareProperties('size', sizes, toPixels),
    declareProperties('duration', durationsMs, value => `${value}ms`)
  ].join('')
  // In older browsers ::backdrop inherits nothing.
  return `:root,::backdrop{${metrics}${declareProperties('color', colors.light)}}` +
    `.dark{${declareProperties('color', colors.dark)}}`
}

export function tokensPlugin () {
  return {
    name: 'tokens',
    transformIndexHtml: () => [
      { tag: 'meta', attrs: { name: 'theme-color', content: colors.light.background }, injectTo: 'head' },
      { tag: 'style', children: createTokenCss(), injectTo: 'head' }
    ]
  }
}
