const LONG_TITLE_LENGTH = 40

export function PageHeading ({ label, title }) {
  const sizeClass = title.length > LONG_TITLE_LENGTH ? 'headline-small' : ''
  return (
    <div class='page-heading'>
      {label && <p class='label'><bdi>{label}</bdi></p>}
      <h1 class={`headline ${sizeClass}`}><bdi>{title}</bdi></h1>
    </div>
  )
}
