// Parses with regular expressions because React Native's URL class is incomplete.

const JOIN_CODE = /^[A-Z0-9]{10}$/
const JOIN_PATH = /\/j\/([a-z0-9]{10})(?![a-z0-9])/i
const RECOVERY_FRAGMENT = /#recover=([\w-]+)/

// Accepts a URL, a path, or a message that contains one. Returns null when it has no join path.
export function parseJoinLink (text) {
  const joinCode = JOIN_PATH.exec(text)?.[1]
  if (!joinCode) return null
  return { joinCode: joinCode.toUpperCase(), recoveryToken: parseRecoveryToken(text) }
}

export function parseRecoveryToken (text) {
  return RECOVERY_FRAGMENT.exec(text)?.[1] ?? null
}

// Accepts a code in any letter case, with spaces or hyphens, or a pasted link. Returns null otherwise.
export function parseJoinCode (text) {
  const code = text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase()
  return JOIN_CODE.test(code) ? code : parseJoinLink(text)?.joinCode ?? null
}
