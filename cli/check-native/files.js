import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const NATIVE_DIRECTORIES = ['android', 'ios', 'modules']
const BUILD_OUTPUT = /^(build|Pods|DerivedData|xcuserdata|\..+)$/

function listFiles (directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT.test(entry.name))
    .flatMap(entry => {
      const path = join(directory, entry.name)
      return entry.isDirectory() ? listFiles(path) : path
    })
}

/** The native source files whose path from the repository root matches `pattern`. */
export function findNativeFiles (pattern) {
  const paths = NATIVE_DIRECTORIES.flatMap(listFiles).filter(path => pattern.test(path))
  if (paths.length === 0) throw new Error(`no native file matches ${pattern}`)
  return paths
}

export const readText = path => readFileSync(path, 'utf8')
