export function UpgradePage () {
  return null
}
