// A shorter list is read faster than it is searched.
export const MIN_SEARCHABLE_GUEST_COUNT = 9

// "zoe" finds "Zoë", and "d'arcy" finds "D’Arcy".
function foldName (name) {
  return name.normalize('NFD').replace(/[\u0300-\u036f]/g, '').replace(/[‘’]/g, "'").trim().toLowerCase()
}

export function searchGuests ({ guests, searchText }) {
  const foldedText = foldName(searchText)
  return guests.filter(guest => foldName(guest.display_name).includes(foldedText))
}
