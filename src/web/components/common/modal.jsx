import { useLayoutEffect, useRef } from 'preact/hooks'

/**
 * A modal <dialog> that is open while it is mounted. The browser traps focus in it, and
 * `onClose` reports Escape and Android's back gesture.
 */
export function Modal ({ onClose, children, ...attributes }) {
  const dialogRef = useRef(null)

  useLayoutEffect(() => {
    const dialog = dialogRef.current
    const opener = document.activeElement
    dialog.showModal()
    return () => {
      dialog.close()
      opener.focus({ preventScroll: true })
    }
  }, [])

  return <dialog ref={dialogRef} onCancel={onClose} {...attributes}>{children}</dialog>
}
