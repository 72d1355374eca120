// A template tag that escapes every interpolated value, so users' text stays text.

import escapeHtml from 'escape-html'

class Html {
  constructor (source) {
    this.source = source
  }

  toString () {
    return this.source
  }
}

function renderValue (value) {
  if (value instanceof Html) return value.source
  if (Array.isArray(value)) return value.map(renderValue).join('')
  return escapeHtml(value)
}

/** Results nest without being escaped again, also in arrays. `String(result)` is the markup. */
export function html (strings, ...values) {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)))
}
