import nodemailer from 'nodemailer'

// A sign-in request waits for the SMTP server, so the library's minutes are too long.
const SMTP_TIMEOUT_MS = 10_000

/** Whether a failed `send` was the SMTP server's permanent refusal of the address. */
export function isRecipientRefused (error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500
}

export function createMailer ({ config }) {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  })

  return {
    /** Resolves once the SMTP server has the mail. `to` is one address, never parsed as a list. */
    async send ({ to, ...content }) {
      await transport.sendMail({ from: config.mailFrom, to: { name: '', address: to }, ...content })
    }
  }
}
