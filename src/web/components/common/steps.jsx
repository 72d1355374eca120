import './steps.css'

/** Numbered instructions in a titled box. */
export function Steps ({ title, steps }) {
  return (
    <section class='steps' aria-label={title}>
      <p class='label steps-title' aria-hidden='true'>{title}</p>
      <ol>
        {steps.map(step => <li key={step} class='steps-item'>{step}</li>)}
      </ol>
    </section>
  )
}
