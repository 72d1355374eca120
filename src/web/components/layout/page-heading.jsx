const SHORT_TITLE_LENGTH = 16
const LONG_TITLE_LENGTH = 40

function getSizeClass (title) {
  if (title.length <= SHORT_TITLE_LENGTH) return 'headline-large'
  return title.length > LONG_TITLE_LENGTH ? 'headline-small' : ''
}

export function PageHeading ({ label, title }) {
  return (
    <div class='page-heading'>
      {label && <p class='label'><bdi>{label}</bdi></p>}
      <h1 class={`headline ${getSizeClass(title)}`}><bdi>{title}</bdi></h1>
    </div>
  )
}
