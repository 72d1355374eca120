import { execFileSync } from 'node:child_process'
import { readdirSync } from 'node:fs'

import { findNativeFiles, readText } from './files.js'

// Each local module, and the JavaScript file that calls it.
const ADAPTER_PATHS = {
  'live-activity': 'src/app/platform/live-activity.js',
  'store-billing': 'src/app/platform/billing.js'
}
const BRIDGE_MEMBER = /\b(?:Name|Events|AsyncFunction)(?:<\w+>)?\("(\w+)"\)/g

function runAutolinking (command, platform) {
  return JSON.parse(execFileSync('expo-modules-autolinking', [command, '--platform', platform, '--json']))
}

export const resolveExpoModules = platform => runAutolinking('resolve', platform).modules

export const resolveLibraries = platform => runAutolinking('react-native-config', platform).dependencies

function listNativeDependencies () {
  return Object.keys(JSON.parse(readText('package.json')).dependencies).filter(name =>
    readdirSync(`node_modules/${name}`).some(fileName => ['android', 'ios', 'apple'].includes(fileName))
  )
}

export function checkAutolinking () {
  const expectedNames = [...Object.keys(ADAPTER_PATHS), ...listNativeDependencies()]

  return ['ios', 'android'].flatMap(platform => {
    const linkedNames = [
      ...resolveExpoModules(platform === 'ios' ? 'apple' : platform).map(({ packageName }) => packageName),
      ...Object.keys(resolveLibraries(platform))
    ]
    return expectedNames
      .filter(name => !linkedNames.includes(name))
      .map(name => `${name} is not linked on ${platform}`)
  })
}

function listBridgeMembers (moduleName, extension) {
  const [path] = findNativeFiles(new RegExp(`^modules/${moduleName}/.*Module\\.${extension}$`))
  return [...readText(path).matchAll(BRIDGE_MEMBER)].map(match => match[1]).sort()
}

/** Swift and Kotlin export the same module name, events and functions, and JavaScript uses each. */
export function checkBridgeFunctions () {
  return Object.entries(ADAPTER_PATHS).flatMap(([moduleName, adapterPath]) => {
    const swiftMembers = listBridgeMembers(moduleName, 'swift')
    const kotlinMembers = listBridgeMembers(moduleName, 'kt')
    if (swiftMembers.join() !== kotlinMembers.join()) {
      return `${moduleName} exports ${swiftMembers} in Swift and ${kotlinMembers} in Kotlin`
    }
    return swiftMembers
      .filter(member => !new RegExp(`\\.${member}\\(|'${member}'`).test(readText(adapterPath)))
      .map(member => `${adapterPath} does not use ${member}`)
  })
}
