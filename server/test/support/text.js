/** ASCII as an East Asian keyboard types it. */
export function convertToFullWidth (text) {
  return text.replace(/[!-~]/g, character => String.fromCodePoint(character.codePointAt(0) + 0xfee0))
}
