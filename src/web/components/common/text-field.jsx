import './text-field.css'
import { useId } from 'preact/hooks'

export function TextField ({ label, error, inputRef, ...attributes }) {
  const inputId = useId()
  const errorId = useId()

  return (
    <div class='text-field'>
      <label class='label' for={inputId}>{label}</label>
      <input
        ref={inputRef}
        id={inputId}
        type='text'
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        {...attributes}
      />
      {error && <p id={errorId} class='hint text-field-error' role='alert'>{error}</p>}
    </div>
  )
}
