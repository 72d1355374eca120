// Builds both release bundles with the native builds' bundler, compiles them to Hermes bytecode in
// dist/native/, and fails when one includes a module that matches FORBIDDEN_SOURCE.

import { execFileSync } from 'node:child_process'
import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { EXPO_ENVIRONMENT } from '#dev/expo-environment.js'

const OUTPUT_DIRECTORY = 'dist/native'
const PLATFORMS = ['ios', 'android']
const HERMES_MAGIC = Buffer.from('c61fbc03c103191f', 'hex')
const FORBIDDEN_SOURCE = /^\/(dev|test|server|src\/web)\//

function exportBundles () {
  const platformOptions = PLATFORMS.flatMap(platform => ['--platform', platform])
  execFileSync('expo', ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_SERVER_URL: 'https://unspool.example', ...process.env, ...EXPO_ENVIRONMENT }
  })
}

async function checkBundle (platform) {
  const metadata = JSON.parse(await readFile(join(OUTPUT_DIRECTORY, 'metadata.json')))
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle)
  const bytecode = await readFile(bundlePath)
  if (!bytecode.subarray(0, HERMES_MAGIC.length).equals(HERMES_MAGIC)) {
    throw new Error(`${bundlePath} is not Hermes bytecode`)
  }

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`))
  if (!sources.includes('/index.js')) {
    throw new Error(`the source map of the ${platform} bundle does not list /index.js`)
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle includes ${forbiddenSources.join(', ')}`)
  }

  console.log(`${platform}: ${sources.length} modules, ${(bytecode.length / 1e6).toFixed(1)} MB of bytecode`)
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
exportBundles()
for (const platform of PLATFORMS) await checkBundle(platform)
