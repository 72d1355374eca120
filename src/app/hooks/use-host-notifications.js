// Tells the signed-in host that an album is ready: by push while the app is open, and by a
// notification scheduled for `reveal_at` while it is closed.

import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { useLocation, useMatch, useNavigate } from 'react-router-native'

import { useEvents } from '#app/api/events.js'
import { usePushRegistration } from '#app/api/push-token.js'
import { useSession, useSignOutListener } from '#app/api/session.jsx'
import { usePushListener } from '#app/api/stream.jsx'
import { buildAlbumPath, ROUTES } from '#app/routes.js'

import { useServices } from './use-services.js'
import { useTelemetry } from './use-telemetry.js'

// iOS keeps only an app's 64 soonest notifications.
const MAX_SCHEDULED_COUNT = 60

export function useHostNotifications () {
  const { notifications } = useServices()
  const telemetry = useTelemetry()
  const { data: events } = useEvents()
  const reportError = error => telemetry.reportError('uncaught_error', error)
  const isPermitted = usePermission({ events, reportError })

  usePushRegistration()
  useRevealSchedule({ events, isPermitted, reportError })
  usePressNavigation()

  usePushListener(({ title, body, event_id: eventId }) => {
    notifications.show({ eventId, title, body }).catch(reportError)
  })
  useSignOutListener(() => {
    notifications.clear().catch(reportError)
  })
}

// Asks on the dashboard of an event whose reveal is still to come, where the reason is on screen.
function usePermission ({ events, reportError }) {
  const { notifications } = useServices()
  const [isPermitted, setIsPermitted] = useState()
  const eventId = useMatch(ROUTES.event)?.params.eventId
  const shouldAsk = isPermitted === undefined &&
    Boolean(events?.some(event => event.id === eventId && event.state !== 'revealed'))
  const requestPermission = useEffectEvent(() => {
    notifications.requestPermission().then(setIsPermitted, reportError)
  })

  useEffect(() => {
    if (shouldAsk) requestPermission()
  }, [shouldAsk])

  return isPermitted
}

function useRevealSchedule ({ events, isPermitted, reportError }) {
  const { notifications } = useServices()
  const { clock } = useSession()
  // Serialised, because every shot changes `events` and few changes affect the schedule.
  const scheduleJson = useMemo(() => events && JSON.stringify(listPendingReveals(events)), [events])

  const replaceSchedule = useEffectEvent(reveals => {
    const clockOffsetMs = Date.now() - clock.now()
    const notices = reveals.map(({ id, name, revealAt }) => ({
      eventId: id,
      title: 'Your album is ready',
      body: `${name} has developed. Come and see.`,
      timestamp: Math.round(revealAt + clockOffsetMs)
    }))
    notifications.replaceSchedule(notices).catch(reportError)
  })

  // iOS drops what was scheduled before permission was given, so the answer schedules again.
  useEffect(() => {
    if (scheduleJson) replaceSchedule(JSON.parse(scheduleJson))
  }, [scheduleJson, isPermitted])
}

function listPendingReveals (events) {
  return events
    .filter(event => event.state !== 'revealed')
    .map(event => ({ id: event.id, name: event.name, revealAt: Date.parse(event.reveal_at) }))
    .sort((first, second) => first.revealAt - second.revealAt)
    .slice(0, MAX_SCHEDULED_COUNT)
}

function usePressNavigation () {
  const { notifications } = useServices()
  const navigate = useNavigate()
  const { pathname } = useLocation()

  const openAlbum = useEffectEvent(eventId => {
    const albumPath = buildAlbumPath({ eventId })
    if (pathname !== albumPath) navigate(albumPath)
  })

  useEffect(() => notifications.subscribeToPresses(eventId => openAlbum(eventId)), [notifications])
}
