import { existsSync } from 'node:fs'
import { basename, join } from 'node:path'
import { parse } from '@bacons/xcode/json'
import plist from '@expo/plist'

import { findNativeFiles, readText } from './files.js'

const OBJECT_ID = /\b[0-9A-F]{24}\b/g
const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS', 'SWIFT_OBJC_BRIDGING_HEADER']
// The icon library's pod copies this font into the app.
const ICON_FONT = 'MaterialDesignIcons.ttf'

function readProject () {
  const { objects, rootObject } = parse(readText('ios/Unspool.xcodeproj/project.pbxproj'))
  const pathsById = new Map()

  function resolvePaths (id, directory) {
    const { children, path = '', sourceTree } = objects[id]
    if (sourceTree !== '<group>') return
    if (children) children.forEach(childId => resolvePaths(childId, join(directory, path)))
    else pathsById.set(id, join(directory, path))
  }

  function describeTarget (id) {
    const { name, productReference, buildPhases, buildConfigurationList } = objects[id]
    const listFileIds = phaseType => buildPhases
      .filter(phaseId => objects[phaseId].isa === phaseType)
      .flatMap(phaseId => objects[phaseId].files.map(fileId => objects[fileId].fileRef))

    return {
      name,
      productId: productReference,
      sources: listFileIds('PBXSourcesBuildPhase').map(fileId => pathsById.get(fileId)),
      resources: listFileIds('PBXResourcesBuildPhase').map(fileId => pathsById.get(fileId)),
      embeddedIds: listFileIds('PBXCopyFilesBuildPhase'),
      settings: objects[buildConfigurationList].buildConfigurations.map(id => objects[id].buildSettings)
    }
  }

  const missingIds = JSON.stringify(objects).match(OBJECT_ID).filter(id => !objects[id])
  if (missingIds.length > 0) throw new Error(`project.pbxproj refers to missing objects ${missingIds}`)

  resolvePaths(objects[rootObject].mainGroup, 'ios')
  return { paths: [...pathsById.values()], targets: objects[rootObject].targets.map(describeTarget) }
}

export function checkXcodeProject () {
  const { paths, targets } = readProject()
  const [app, ...extensions] = targets
  const settingPaths = targets
    .flatMap(target => target.settings)
    .flatMap(settings => PATH_SETTINGS.map(name => settings[name]).filter(Boolean))
    .map(path => join('ios', path))

  return [
    // `pod install` writes the files under Pods/.
    ...[...paths, ...settingPaths]
      .filter(path => !path.startsWith('ios/Pods/') && !existsSync(path))
      .map(path => `the project refers to ${path}, which does not exist`),
    ...findNativeFiles(/^ios\/.*\.swift$/)
      .filter(path => !targets.some(target => target.sources.includes(path)))
      .map(path => `no target compiles ${path}`),
    ...extensions
      .filter(target => !app.embeddedIds.includes(target.productId))
      .map(target => `${app.name} does not embed ${target.name}`)
  ]
}

export function checkIosFonts () {
  return readProject().targets.flatMap(target => {
    const info = plist.default.parse(readText(join('ios', target.settings[0].INFOPLIST_FILE)))
    const fileNames = [...target.resources.map(path => basename(path)), ICON_FONT]
    return info.UIAppFonts
      .filter(fileName => !fileNames.includes(fileName))
      .map(fileName => `${target.name} lists ${fileName} in UIAppFonts and does not copy it`)
  })
}
