// Emits /service-worker.js with the list of this release's assets.

import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'

const SOURCE_URL = new URL('../../src/web/service-worker.js', import.meta.url)

// Fonts for the rarer scripts load on demand, and the system font replaces them offline.
const isNeededOffline = fileName => fileName.startsWith('assets/') && !fileName.includes('-extended-')

export function serviceWorkerPlugin () {
  return {
    name: 'service-worker',
    apply: 'build',
    generateBundle: {
      // Runs after the other plugins have emitted index.html and the styles.
      order: 'post',
      async handler (options, bundle) {
        const assetPaths = Object.keys(bundle).filter(isNeededOffline).sort().map(name => `/${name}`)
        // Asset names hold their content's hash, so the id changes with any file of the page.
        const hash = createHash('sha256').update(assetPaths.join()).update(bundle['index.html'].source)
        const release = { id: hash.digest('hex').slice(0, 16), assetPaths }
        const source = `const RELEASE = ${JSON.stringify(release)}\n\n${await readFile(SOURCE_URL, 'utf8')}`
        this.emitFile({ type: 'asset', fileName: 'service-worker.js', source })
      }
    }
  }
}
