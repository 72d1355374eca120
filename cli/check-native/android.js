import { existsSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'

import { findNativeFiles, readText } from './files.js'
import { resolveExpoModules, resolveLibraries } from './modules.js'
import { readXml } from './syntax.js'

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const RESOURCE_REFERENCE = /(?:@|\bR\.)(color|drawable|mipmap|plurals|string|style|xml)[/.](\w+)/g

/** Returns the resources that the file at `path` declares, as "type/name". */
function listResources (path) {
  const [type] = basename(dirname(path)).split('-')
  if (type !== 'values') return `${type}/${basename(path).split('.')[0]}`
  return Array.from(readXml(path).documentElement.childNodes)
    .filter(node => node.tagName)
    .map(element => `${element.tagName}/${element.getAttribute('name')}`)
}

export function checkAndroidResources () {
  const resources = findNativeFiles(/\/res\//).flatMap(listResources)

  return findNativeFiles(/\.(xml|kt)$/).flatMap(path =>
    [...readText(path).matchAll(RESOURCE_REFERENCE)]
      .map(([, type, name]) => `${type}/${name}`)
      // AppCompat supplies the drawables named abc_*.
      .filter(resource => !resources.includes(resource) && !resource.startsWith('drawable/abc_'))
      .map(resource => `${path} refers to ${resource}, which does not exist`)
  )
}

function listPermissions (manifestPath) {
  return Array.from(readXml(manifestPath).getElementsByTagName('uses-permission'))
    .map(element => element.getAttribute('android:name'))
}

/** The app's manifest must declare or remove each permission that a library's sources merge in. */
export function checkAndroidPermissions () {
  const declaredPermissions = listPermissions(APP_MANIFEST)
  const sourceDirectories = [
    ...resolveExpoModules('android').flatMap(({ projects }) => projects),
    ...Object.values(resolveLibraries('android')).map(library => library.platforms.android)
  ].map(project => project.sourceDir)

  return sourceDirectories
    .map(directory => join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => listPermissions(path)
      .filter(permission => !declaredPermissions.includes(permission))
      .map(permission => `${path} adds ${permission}; declare or remove it in ${APP_MANIFEST}`)
    )
}
