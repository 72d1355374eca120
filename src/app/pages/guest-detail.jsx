export function GuestDetailPage () {
  return null
}
