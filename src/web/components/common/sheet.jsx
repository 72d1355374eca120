import './sheet.css'
import { Modal } from './modal.jsx'

/** A panel that rises from the bottom edge. A tap on the backdrop closes it. */
export function Sheet ({ title, onClose, children }) {
  function handleClick (event) {
    if (event.target === event.currentTarget) onClose()
  }

  return (
    <Modal class='sheet' aria-label={title} onClose={onClose} onClick={handleClick}>
      <div class='sheet-content'>
        <h2 class='headline headline-small' tabindex='-1' autofocus>{title}</h2>
        {children}
      </div>
    </Modal>
  )
}
