import { html } from '#src/html.js'
import {
  renderMailDisplay, renderMailLayout, renderMailNote, renderMailParagraph
} from '#src/mail/layout.js'

export function renderSignInMail ({ code, lifetimeMinutes }) {
  const instruction = `Type this code in the Unspool app. It works for ${lifetimeMinutes} minutes.`
  const note = 'If you didn’t ask for it, you can ignore this email. Nobody can sign in without the code.'

  return {
    subject: `${code} is your Unspool code`,
    text: `${instruction}\n\n${code}\n\n${note}\n`,
    html: renderMailLayout({
      title: 'Sign in',
      preheader: instruction,
      body: html`
        ${renderMailParagraph(instruction)}
        ${renderMailDisplay({ label: 'Your code', value: code })}
        ${renderMailNote(note)}`
    })
  }
}
