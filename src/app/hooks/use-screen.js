import { createContext, useCallback, useContext, useEffect } from 'react'
import { useNavigate } from 'react-router-native'

import { ROUTES } from '#app/routes.js'

export const ScreenContext = createContext({
  isActive: true,
  canGoBack: false,
  blockSwipe: () => {},
  addOverlay: () => {}
})

/** A screen stays mounted while another covers it; this is false during that time. */
export function useIsScreenActive () {
  return useContext(ScreenContext).isActive
}

/** Hides the screen from screen readers while an overlay outside it is shown. */
export function useScreenOverlay (isShown) {
  const { addOverlay } = useContext(ScreenContext)

  useEffect(() => {
    if (isShown) return addOverlay()
  }, [isShown, addOverlay])
}

/** Returns a function that pops the history, or opens `fallbackPath` from the first screen. */
export function useGoBack (fallbackPath = ROUTES.events) {
  const navigate = useNavigate()
  const { canGoBack } = useContext(ScreenContext)

  return useCallback(() => {
    if (canGoBack) navigate(-1)
    else navigate(fallbackPath, { replace: true })
  }, [canGoBack, fallbackPath, navigate])
}
