// The frame of every HTML mail. Mail clients need tables and inline styles.

import { html } from '#src/html.js'
import { colors, SYSTEM_FONT_STACK } from '#src/theme.js'

const FONT = `font-family:${SYSTEM_FONT_STACK}`

export function renderMailParagraph (content) {
  return html`<p style="margin:0 0 20px;font-size:15px;line-height:22px;color:${colors.text}">${content}</p>`
}

export function renderMailNote (content) {
  return html`<p style="margin:0 0 12px;font-size:13px;line-height:19px;
    color:${colors.textSecondary}">${content}</p>`
}

/** The dark display with a label and one glowing value. */
export function renderMailDisplay ({ label, value }) {
  return html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px">
    <tr><td bgcolor="${colors.display}" style="padding:20px;${FONT};color:${colors.displayText}">
      <div style="font-size:13px;line-height:19px;letter-spacing:1px;text-transform:uppercase">${label}</div>
      <div style="font-size:44px;line-height:56px;letter-spacing:4px">${value}</div>
    </td></tr>
  </table>`
}

export function renderMailButton ({ label, url }) {
  return html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px">
    <tr><td bgcolor="${colors.accent}" align="center">
      <a href="${url}" style="display:block;padding:15px;${FONT};font-size:14px;line-height:20px;
        font-weight:600;letter-spacing:1px;text-transform:uppercase;text-decoration:none;
        color:${colors.accentForeground}">${label}</a>
    </td></tr>
  </table>`
}

/** `body` is the result of the `html` tag. Returns the document as a string. */
export function renderMailLayout ({ title, preheader, body }) {
  return String(html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>${title}</title>
</head>
<body style="margin:0;background:${colors.background}">
  <div style="display:none;max-height:0;overflow:hidden">${preheader}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="${colors.background}">
    <tr><td align="center" style="padding:32px 20px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
        style="max-width:480px;table-layout:fixed">
        <tr><td align="left" style="${FONT};color:${colors.text};overflow-wrap:break-word">
          <div style="margin:0 0 32px;font-size:20px;letter-spacing:2px">UNSP<span
            style="color:${colors.accentText}">OO</span>L</div>
          <h1 style="margin:0 0 20px;font-size:26px;line-height:32px;font-weight:400;
            text-transform:uppercase">${title}</h1>
          ${body}
        </td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`)
}
