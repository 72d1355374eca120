// Builds the guest page into dist/web/, which the server serves.
import { defineConfig } from 'vite'

import { fontsPlugin } from './cli/vite/fonts-plugin.js'
import { serviceWorkerPlugin } from './cli/vite/service-worker-plugin.js'
import { tokensPlugin } from './cli/vite/tokens-plugin.js'

export default defineConfig({
  root: 'src/web',
  oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
  plugins: [tokensPlugin(), fontsPlugin(), serviceWorkerPlugin()],
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    // Safari 15.4 is the first with <dialog>, Web Locks and dynamic viewport units.
    target: ['safari15.4', 'chrome108', 'firefox110'],
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    // Subsetting the fonts is most of the build, which Rolldown would report on a slow machine.
    rolldownOptions: { checks: { pluginTimings: false } }
  }
})
