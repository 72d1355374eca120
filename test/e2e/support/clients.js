// Builds the guest page and the app's preview into a temporary directory, for tests,
// screenshots and benchmarks.
import { execFile } from 'node:child_process'
import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { build, preview } from 'vite'

import { EXPO_ENVIRONMENT } from '#dev/expo-environment.js'

async function serveAppPreview (outputDirectory) {
  await cp('dev/public', outputDirectory, { recursive: true })
  await promisify(execFile)('npx', [
    'expo', 'export:embed',
    '--platform', 'web',
    '--entry-file', 'dev/preview.jsx',
    '--dev', 'false',
    '--minify', 'false',
    '--bundle-output', path.join(outputDirectory, 'dev/preview.bundle'),
    '--assets-dest', outputDirectory
  ], { env: { ...process.env, ...EXPO_ENVIRONMENT } })

  return preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'warn',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 }
  })
}

/** Sets the variables that `startEnvironment` reads, and calls `run` while the builds exist. */
export async function withBuiltClients ({ includesApp }, run) {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'unspool-clients-'))
  let previewServer
  try {
    process.env.GUEST_PAGE_DIRECTORY = path.join(buildDirectory, 'web')
    await build({ logLevel: 'warn', build: { outDir: process.env.GUEST_PAGE_DIRECTORY } })
    if (includesApp) {
      previewServer = await serveAppPreview(path.join(buildDirectory, 'app'))
      process.env.APP_PREVIEW_URL = `${previewServer.resolvedUrls.local[0]}preview.html`
    }
    return await run()
  } finally {
    await previewServer?.close()
    await rm(buildDirectory, { recursive: true })
  }
}
