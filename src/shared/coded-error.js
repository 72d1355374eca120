// An Error whose `code` selects the user's sentence in messages.js.
export function createCodedError (code, message, details) {
  return Object.assign(new Error(message), details, { code })
}
