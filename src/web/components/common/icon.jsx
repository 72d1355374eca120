/** A decorative Material Design icon; `path` comes from @mdi/js. */
export function Icon ({ path, size = 20 }) {
  return (
    <svg class='icon' width={size} height={size} viewBox='0 0 24 24' aria-hidden='true'>
      <path d={path} />
    </svg>
  )
}
