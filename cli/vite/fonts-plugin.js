// Subsets the fonts to WOFF2 and declares them in the guest page's HTML.
import { readFile } from 'node:fs/promises'
import subsetFont from 'subset-font'

import { fontFamilies } from '#shared/tokens.js'

const FONT_DIRECTORY = new URL('../../src/shared/fonts/', import.meta.url)

const FONTS = [
  { name: 'commit-mono-400', family: fontFamilies.text, weight: 400 },
  { name: 'commit-mono-600', family: fontFamilies.text, weight: 600 },
  { name: 'departure-mono', family: fontFamilies.display, weight: 400 }
]

// Code point ranges. A browser fetches a subset only when the page shows one of its characters.
const SUBSETS = {
  // ASCII and the punctuation of the page's own copy.
  basic: [[0x20, 0x7e], [0xa0, 0xa0], [0xb7, 0xb7], [0x2018, 0x201d], [0x2026, 0x2026]],
  // Accented Latin, Greek and Cyrillic, for names.
  extended: [[0xa1, 0xb6], [0xb8, 0x17f], [0x218, 0x21b], [0x384, 0x45f], [0x2013, 0x2014]]
}

function listCharacters (ranges) {
  return ranges
    .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => first + offset))
    .map(codePoint => String.fromCodePoint(codePoint))
    .join('')
}

function formatUnicodeRange (ranges) {
  return ranges.map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`).join(',')
}

export function fontsPlugin () {
  let fontFaces = []

  return {
    name: 'fonts',

    async renderStart () {
      fontFaces = []
      for (const { name, family, weight } of FONTS) {
        const font = await readFile(new URL(`${name}.otf`, FONT_DIRECTORY))
        for (const [subsetName, ranges] of Object.entries(SUBSETS)) {
          const source = await subsetFont(font, listCharacters(ranges), {
            targetFormat: 'woff2',
            keepFeatures: [],
            noHinting: true
          })
          const referenceId = this.emitFile({ type: 'asset', name: `${name}-${subsetName}.woff2`, source })
          fontFaces.push(
            `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;` +
            `src:url(/${this.getFileName(referenceId)});unicode-range:${formatUnicodeRange(ranges)}}`
          )
        }
      }
    },

    transformIndexHtml () {
      const fontStacks = `:root{--font-text:"${fontFamilies.text}",ui-monospace,monospace;` +
        `--font-display:"${fontFamilies.display}",ui-monospace,monospace}`
      return [{ tag: 'style', children: fontFaces.join('') + fontStacks, injectTo: 'head' }]
    }
  }
}
