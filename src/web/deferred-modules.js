// The second chunk of the page: what a guest needs only after the tap on Join.
export { createCamera } from '#web/camera/camera.js'
export { JoinedPage } from '#web/pages/joined.jsx'
