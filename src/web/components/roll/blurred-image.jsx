import './blurred-image.css'

/** The 32 px copy of a shot: the device's own, or else the server's. */
export function getBlurredUrl (rollTile) {
  return rollTile.tile ?? rollTile.photo?.blurred_url
}

/** Fills its positioned parent with a tiny image, blurred so that no pixel edges show. */
export function BlurredImage ({ url }) {
  return <span class='blurred-image' style={{ '--image': url && `url("${url}")` }} />
}
