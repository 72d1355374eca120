// "Album ready" notifications. An event's scheduled and pushed notifications share one id, so only
// one of them shows.

import notifee, {
  AlarmType, AndroidImportance, AuthorizationStatus, EventType, TriggerType
} from '@notifee/react-native'
import { Platform } from 'react-native'

import { colors } from '#shared/tokens.js'

import { createOperationQueue } from './operation-queue.js'

const CHANNEL = { id: 'album-ready', name: 'Album ready', importance: AndroidImportance.HIGH }
const ID_PREFIX = 'album-ready:'

export function createNotifications () {
  // A schedule in progress must not outlast the `clear` of a sign-out.
  const enqueueOperation = createOperationQueue()

  return {
    requestPermission,
    show: notice => enqueueOperation(() => showNotice(notice)),
    replaceSchedule: notices => enqueueOperation(() => replaceSchedule(notices)),
    clear: () => enqueueOperation(clearNotices),
    subscribeToPresses: createPressSubscription()
  }
}

async function requestPermission () {
  const { authorizationStatus } = await notifee.requestPermission()
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
}

async function showNotice (notice) {
  const notification = await buildNotification(notice)
  await notifee.cancelTriggerNotification(notification.id)
  const displayedIds = await getDisplayedIds()
  if (!displayedIds.includes(notification.id)) await notifee.displayNotification(notification)
}

async function replaceSchedule (notices) {
  const expectedIds = notices.map(notice => ID_PREFIX + notice.eventId)
  for (const id of await getScheduledIds()) {
    if (!expectedIds.includes(id)) await notifee.cancelTriggerNotification(id)
  }
  for (const notice of notices) {
    const notification = await buildNotification(notice)
    // notifee rejects a timestamp that has passed.
    if (notice.timestamp <= Date.now()) continue
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.timestamp,
      // Android 14 denies exact alarms by default, and notifee then schedules nothing.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
    })
  }
}

// Cancels by id, because cancelling all would remove a guest's shot counter too.
async function clearNotices () {
  for (const id of [...await getScheduledIds(), ...await getDisplayedIds()]) {
    await notifee.cancelNotification(id)
  }
}

async function buildNotification ({ eventId, title, body }) {
  return {
    id: ID_PREFIX + eventId,
    title: escapeForPlatform(title),
    body: escapeForPlatform(body),
    data: { event_id: eventId },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      color: colors.light.accent,
      onlyAlertOnce: true,
      pressAction: { id: 'default' }
    },
    ios: { sound: 'default' }
  }
}

// On Android notifee parses the title and body as HTML.
function escapeForPlatform (text) {
  if (Platform.OS !== 'android') return text
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
}

async function getScheduledIds () {
  return (await notifee.getTriggerNotificationIds()).filter(isAlbumNotificationId)
}

async function getDisplayedIds () {
  const displayed = await notifee.getDisplayedNotifications()
  return displayed.map(({ id }) => id).filter(isAlbumNotificationId)
}

function isAlbumNotificationId (id) {
  return Boolean(id?.startsWith(ID_PREFIX))
}

// A press that launches the app arrives before any screen subscribes, so it is kept until one does.
function createPressSubscription () {
  let listener = null
  let pendingEventId = null

  function deliverPress (notification) {
    if (!isAlbumNotificationId(notification?.id)) return
    if (listener) listener(notification.data.event_id)
    else pendingEventId = notification.data.event_id
  }
  async function handleEvent ({ type, detail }) {
    if (type === EventType.PRESS) deliverPress(detail.notification)
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)
  notifee.getInitialNotification().then(initial => deliverPress(initial?.notification))

  return function subscribeToPresses (nextListener) {
    listener = nextListener
    if (pendingEventId) listener(pendingEventId)
    pendingEventId = null
    return () => { listener = null }
  }
}
