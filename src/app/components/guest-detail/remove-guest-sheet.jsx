import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { formatCount } from '#shared/count-format.js'

export function RemoveGuestSheet ({ guest, ...props }) {
  return (
    <ConfirmSheet
      title={`Remove ${guest.display_name}?`}
      message={describeConsequence(guest.photo_count)}
      confirmLabel='Remove guest'
      isDestructive
      {...props}
    />
  )
}

function describeConsequence (photoCount) {
  if (photoCount === 0) return 'They can’t join again from that phone.'

  const photos = photoCount === 1 ? 'photo leaves' : `${formatCount(photoCount, 'photo')} leave`
  return `Their ${photos} the album, and they can’t join again from that phone.`
}
