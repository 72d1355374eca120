export function TierField () {
  return null
}
