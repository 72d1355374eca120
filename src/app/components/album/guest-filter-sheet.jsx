import { useState } from 'react'

import { MIN_SEARCHABLE_GUEST_COUNT, searchGuests } from '#app/album/search-guests.js'
import { useGuests } from '#app/api/guests.js'
import { ErrorState } from '#app/components/common/empty-state.jsx'
import { SearchField } from '#app/components/common/field.jsx'
import { OptionGroup, OptionRow } from '#app/components/common/option-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Skeleton, SkeletonGroup } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatNumber } from '#shared/count-format.js'
import { sizes } from '#shared/tokens.js'

// The sheet is not virtualised; the search reaches the remaining guests.
const MAX_LISTED_COUNT = 40

/** `onSelect` gets a guest id, or null for everyone. */
export function GuestFilterSheet ({ isOpen, onClose, ...props }) {
  return (
    <Sheet isOpen={isOpen} title='Show photos by' onClose={onClose}>
      <GuestOptions {...props} />
    </Sheet>
  )
}

function GuestOptions ({ event, guestId, onSelect }) {
  const { data: guests, error, refetch } = useGuests(event.id)
  const [searchText, setSearchText] = useState('')
  if (!guests && error) return <ErrorState error={error} onRetry={refetch} />
  if (!guests) return <SkeletonGroup><Skeleton height={sizes.button * 3} /></SkeletonGroup>

  const takers = guests
    .filter(guest => guest.photo_count > 0)
    .sort((first, second) => first.display_name.localeCompare(second.display_name))
  const matches = searchGuests({ guests: takers, searchText })

  function renderOption ({ id, name, photoCount }) {
    return (
      <OptionRow
        key={id}
        title={name}
        trailing={<Text variant='secondary'>{formatNumber(photoCount)}</Text>}
        isSelected={id === guestId}
        onPress={() => onSelect(id)}
      />
    )
  }

  return (
    <>
      {takers.length >= MIN_SEARCHABLE_GUEST_COUNT && (
        <SearchField label='Search guests' value={searchText} onChangeText={setSearchText} />
      )}
      <OptionGroup label='Guest'>
        {renderOption({ id: null, name: 'Everyone', photoCount: event.photo_count })}
        {matches.slice(0, MAX_LISTED_COUNT).map(guest => (
          renderOption({ id: guest.id, name: guest.display_name, photoCount: guest.photo_count })
        ))}
      </OptionGroup>
      {matches.length === 0 && <Text variant='secondary'>Nobody by that name has taken a photo.</Text>}
      {matches.length > MAX_LISTED_COUNT && (
        <Text variant='secondary'>{`Search to find the other ${matches.length - MAX_LISTED_COUNT}.`}</Text>
      )}
    </>
  )
}
