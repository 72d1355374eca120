import { useLayoutEffect, useState } from 'preact/hooks'

/** Returns the element's width in CSS pixels, or 0 before its first layout. */
export function useElementWidth (elementRef) {
  const [width, setWidth] = useState(0)

  useLayoutEffect(() => {
    const element = elementRef.current
    const measure = () => setWidth(element.getBoundingClientRect().width)
    measure()
    window.addEventListener('resize', measure)
    return () => window.removeEventListener('resize', measure)
  }, [elementRef])

  return width
}
