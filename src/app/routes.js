import { createSearchParams, generatePath } from 'react-router-native'

export const ROUTES = {
  signIn: '/sign-in',
  events: '/events',
  newEvent: '/events/new',
  event: '/events/:eventId',
  share: '/events/:eventId/share',
  album: '/events/:eventId/album',
  guestDetail: '/events/:eventId/guests/:guestId',
  upgrade: '/events/:eventId/upgrade',
  inbox: '/inbox',
  account: '/account',
  testCamera: '/test-camera',
  joinCode: '/join',
  guest: '/j/:joinCode'
}

function appendQuery (path, parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => value)
  return entries.length > 0 ? `${path}?${createSearchParams(entries)}` : path
}

export const buildEventPath = ({ eventId }) => generatePath(ROUTES.event, { eventId })

export const buildSharePath = ({ eventId }) => generatePath(ROUTES.share, { eventId })

export const buildUpgradePath = ({ eventId }) => generatePath(ROUTES.upgrade, { eventId })

export const buildAlbumPath = ({ eventId, guestId, photoId }) =>
  appendQuery(generatePath(ROUTES.album, { eventId }), { guest: guestId, photo: photoId })

export const buildGuestDetailPath = ({ eventId, guestId }) =>
  generatePath(ROUTES.guestDetail, { eventId, guestId })

export const buildTestCameraPath = ({ look } = {}) => appendQuery(ROUTES.testCamera, { look })

export const buildGuestPath = ({ joinCode }) => generatePath(ROUTES.guest, { joinCode })
