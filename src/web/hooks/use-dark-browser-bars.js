import { useLayoutEffect } from 'preact/hooks'

import { colors } from '#shared/tokens.js'

function setBrowserBarColor (color) {
  document.querySelector('meta[name="theme-color"]').content = color
  document.documentElement.style.backgroundColor = color
}

/** Darkens the browser's own bars and overscroll area while a full-screen dark view is mounted. */
export function useDarkBrowserBars () {
  useLayoutEffect(() => {
    setBrowserBarColor(colors.dark.background)
    return () => setBrowserBarColor(colors.light.background)
  }, [])
}
