// The phone app in a browser, with fakes for its native services.
//
// Query parameters: `server` (the API's origin), `path` (the first route), `token` (a session to
// start with), `insets=1` (a phone's safe areas) and `fontScale` (the system text size, such as 2).
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/index.js'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { loadAsync } from 'expo-font'
import { createRoot } from 'react-dom/client'

import textFont from '#shared/fonts/commit-mono-400.otf'
import textBoldFont from '#shared/fonts/commit-mono-600.otf'
import displayFont from '#shared/fonts/departure-mono.otf'
import { fontFamilies } from '#shared/tokens.js'

import { PreviewFrame } from './preview-frame.jsx'

async function renderPreview () {
  const root = createRoot(document.getElementById('root'))
  const fontsLoaded = loadAsync({
    [fontFamilies.text]: textFont,
    [fontFamilies.textBold]: textBoldFont,
    [fontFamilies.display]: displayFont,
    MaterialDesignIcons: iconFont
  })

  if (window.matchMedia('(min-width: 760px) and (min-height: 520px)').matches) {
    await fontsLoaded
    root.render(<PreviewFrame />)
    return
  }

  // Skia's modules read CanvasKit when they are evaluated, so the app is imported after it.
  await Promise.all([fontsLoaded, LoadSkiaWeb({ locateFile: () => canvasKitUrl })])
  const { createPreviewApp } = await import('./preview-app.jsx')
  root.render(await createPreviewApp(new URLSearchParams(window.location.search)))
}

renderPreview()
