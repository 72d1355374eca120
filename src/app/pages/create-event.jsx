export function CreateEventPage () {
  return null
}
