// Removes whatever could identify a person or open an event from diagnostic text.

const REDACTED = '[redacted]'
// A stack frame such as `render@index.bundle:1:20` is not an address.
const EMAIL_ADDRESS = /[^\s@()<>'"]+@(?![\w.-]+:\d)[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu
const DATA_URL = /\b(?:data|blob):\S+/g
const SECRET_PATH_SEGMENT = /(?<=\/(?:j|invitations|exports)\/)[^\s/)'"]+/gi
const QUERY_OR_FRAGMENT = /[?#][\w-]+=[^\s:)'"]*/g
// Long identifiers in a stack have no digit; tokens and UUIDs practically always have one.
const TOKEN = /(?<![\w-])(?:(?=[\w-]*\d)[\w-]{24,}|[\w-]{40,})/g
const JOIN_CODE = /\b(?:[2-9A-HJKMNP-Z]{10}|(?=\w*\d)[2-9a-hjkmnp-z]{10})\b/g
// Engines quote both values and property names. Only the property names are kept.
const QUOTED_TEXT = /(?<!\w)(?<!(?:reading|setting|property|evaluating) )(?:'[^'\n]*'|"[^"\n]*")(?!\w)/gi
const CONTROL_CHARACTER = /[^\P{Cc}\n]/gu

const PATTERNS = [
  DATA_URL, EMAIL_ADDRESS, SECRET_PATH_SEGMENT, QUERY_OR_FRAGMENT, TOKEN, JOIN_CODE, QUOTED_TEXT
]

function createWholeWordPattern (text) {
  const escapedText = text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
  return new RegExp(`(?<![a-z])${escapedText}(?![a-z])`, 'gi')
}

/** `names` are the event and guest names that the sender's screens could have shown. */
export function createRedactor (names) {
  const namePatterns = names.toSorted((a, b) => b.length - a.length).map(createWholeWordPattern)

  return function redactText (text) {
    let redactedText = text.replace(CONTROL_CHARACTER, ' ')
    for (const pattern of [...PATTERNS, ...namePatterns]) {
      redactedText = redactedText.replace(pattern, REDACTED)
    }
    return redactedText
  }
}
