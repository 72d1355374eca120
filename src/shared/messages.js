// The sentence that a person reads for each error code. An API error's own message is technical.

const MESSAGES = {
  network_error: 'We can’t reach Unspool. Check your connection and try again.',
  rate_limited: 'That was a lot at once. Wait a moment and try again.',
  validation_failed: 'Something there doesn’t look right. Check it and try again.',
  unauthorized: 'Please sign in again.',
  mail_unavailable: 'We couldn’t send the email just now. Try again in a minute.',
  not_found: 'This is no longer here.',
  invalid_state: 'The event has moved on, so that can’t be done now.',

  name_empty: 'Enter a name.',
  name_too_long: 'That name is too long.',
  name_invalid: 'That name has a character we can’t show. Try typing it again.',
  join_code_invalid: 'A code is 10 letters and numbers. It’s at the end of the link.',

  event_full: 'This event is full',
  event_not_started: 'This event hasn’t started yet',
  event_ended: 'This event has ended',
  guest_removed: 'The host removed you from this event',
  roll_finished: 'Your roll is finished',
  album_private: 'The host is keeping this album private',
  album_locked: 'The album is still developing.',
  album_empty: 'There are no photos in this album yet.',
  recovery_link_expired: 'That link was already used or has run out. Ask for a new one.',
  already_joined: 'You already have a different roll for this event here.',

  capture_failed: 'That one didn’t take, and no shot was used. Try again.',
  storage_full: 'Your phone is out of space. Stay here until your shots are sent.',

  device_full: 'Your phone is out of space. Free some up, then try again.',
  photo_library_denied: 'Unspool isn’t allowed to add to your photos. You can allow it in Settings.',
  export_changed: 'The album changed, so the file has to be made again.',

  invalid_receipt: 'The store couldn’t confirm that purchase. Your event hasn’t changed.',
  store_not_configured: 'Purchases aren’t available right now. Try again later.'
}

const REFUSAL_MESSAGES = {
  roll_finished: 'Your roll was already finished.',
  event_ended: 'It reached us after the event closed.',
  guest_removed: 'The host removed you before it was sent.',
  look_not_allowed: 'The host no longer allows its look.',
  not_found: 'The host deleted the event before it was sent.',
  image_missing: 'Your phone cleared it before it was sent.'
}

export function getErrorMessage (code) {
  return MESSAGES[code] ?? 'Something went wrong. Please try again.'
}

// Explains why a shot is not in the album.
export function getRefusalMessage (code) {
  return REFUSAL_MESSAGES[code] ?? 'We couldn’t read this photo.'
}
