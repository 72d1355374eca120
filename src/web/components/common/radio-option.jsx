/** A radio button that `children` draw. The transparent input covers them, and takes the taps. */
export function RadioOption ({ class: className, children, ...inputAttributes }) {
  return (
    <label class={className}>
      <input class='option-input' type='radio' {...inputAttributes} />
      {children}
    </label>
  )
}
