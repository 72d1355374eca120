import { useLayoutEffect, useRef } from 'preact/hooks'

/**
 * A modal <dialog> that is open while it is mounted. The browser traps focus in it, and
 * `onClose` reports Escape and Android's back gesture. `onClose` must be stable: it also runs on
 * unmount, which drops the history entry of a dialog whose page the reveal or a removal replaced.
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

  useLayoutEffect(() => onClose, [onClose])

  return <dialog ref={dialogRef} onCancel={onClose} {...attributes}>{children}</dialog>
}
