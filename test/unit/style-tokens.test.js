import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'

import { colors } from '#shared/tokens.js'

const SOURCE_PATHS = ['src/app', 'src/web'].flatMap(directory =>
  readdirSync(directory, { recursive: true })
    .filter(name => /\.(jsx?|css)$/.test(name))
    .map(name => `${directory}/${name}`)
)

function findMatches (pattern) {
  return SOURCE_PATHS.flatMap(path =>
    [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => ({ path, text: match[1] ?? match[0] }))
  )
}

function getLuminance (hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio (first, second) {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

test('no component has a colour literal', () => {
  assert.deepEqual(findMatches(/#(?:[\da-f]{3}){1,2}(?:[\da-f]{2})?(?![\w/-])|\b(?:rgb|hsl)a?\(/gi), [])
})

test('no component has a font family literal', () => {
  assert.deepEqual(findMatches(/fontFamily: *['"`]|CommitMono|DepartureMono/g), [])
})

test('every colour that an app component names is a role, or transparent', () => {
  const names = findMatches(/(?:\bcolor='|[cC]olor: '|\bcolors\.(?:light\.|dark\.)?)(?!light\b|dark\b)(\w+)/g)
    .filter(({ path }) => path.startsWith('src/app'))

  assert.ok(names.length > 0)
  assert.deepEqual(names.filter(({ text }) => text !== 'transparent' && !(text in colors.light)), [])
})

const TEXT_PAIRS = [
  ['text', 'background'],
  ['textSecondary', 'background'],
  ['textSecondary', 'backgroundCenter'],
  ['textSecondary', 'backgroundSecondary'],
  ['accentText', 'background'],
  ['accentForeground', 'accent'],
  ['error', 'background'],
  ['errorForeground', 'error'],
  ['warningText', 'warningBackground']
]

for (const [theme, roles] of Object.entries(colors)) {
  test(`text has a contrast of at least 4.5 in the ${theme} theme`, () => {
    const weakPairs = TEXT_PAIRS
      .filter(([text, ground]) => getContrastRatio(roles[text], roles[ground]) < 4.5)

    assert.deepEqual(weakPairs, [])
  })
}
