const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

function matchDirectory (directory) {
  return new RegExp(`^${path.join(__dirname, directory, '/').replace(/[^\w/]/g, '\\$&')}`)
}

// The browser preview loads Skia as CanvasKit's WebAssembly file.
config.resolver.assetExts.push('wasm')
config.resolver.blockList = [
  config.resolver.blockList,
  ['server/node_modules', '.data', 'dist', 'screenshots'].map(matchDirectory)
].flat()

module.exports = config
