// A shorter list is read faster than it is searched.
export const MIN_SEARCHABLE_GUEST_COUNT = 9

// Unicode decomposes none of these into an ASCII character and an accent.
const REPLACEMENTS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '‘': "'", '’': "'" }

// "zoe" finds "Zoë", "soren" finds "Søren", and "d'arcy" finds "D’Arcy".
function foldName (name) {
  const unaccentedName = name.trim().toLowerCase().normalize('NFD').replace(/[\u0300-\u036f]/g, '')
  return [...unaccentedName].map(character => REPLACEMENTS[character] ?? character).join('')
}

export function searchGuests ({ guests, searchText }) {
  const foldedText = foldName(searchText)
  return guests.filter(guest => foldName(guest.display_name).includes(foldedText))
}
