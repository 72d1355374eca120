import { useLayoutEffect, useRef } from 'preact/hooks'

/** Returns a ref for a page's root. Focusing it on mount makes screen readers start at the top. */
export function usePageFocus () {
  const pageRef = useRef(null)

  useLayoutEffect(() => {
    window.scrollTo(0, 0)
    pageRef.current.focus({ preventScroll: true })
  }, [])

  return pageRef
}
