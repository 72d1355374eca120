import assert from 'node:assert/strict'
import { test } from 'node:test'

import { describeReconnecting } from '#shared/guest/wording.js'

const getLocalTime = (hour, minute = 0) => new Date(2027, 5, 19, hour, minute).getTime()
const event = { ends_at: new Date(getLocalTime(20)).toISOString() }

function getMessage ({ now, ...snapshot }) {
  return describeReconnecting({ event, shotsLeft: 5, ...snapshot }, { now, clientName: 'this page' })
}

test('says that shooting can go on when the event is live and no shot is pending', () => {
  const message = getMessage({ screen: 'camera', pendingCount: 0, now: getLocalTime(19) })
  assert.equal(message, 'Reconnecting… you can keep shooting')
})

test('asks to keep the client open while a shot is pending', () => {
  const message = getMessage({ screen: 'camera', pendingCount: 1, now: getLocalTime(19) })
  assert.equal(message, 'Reconnecting… keep this page open')
})

test('names the upload deadline for pending shots after the end', () => {
  const message = getMessage({ screen: 'roll', pendingCount: 2, now: getLocalTime(21, 59) })
  assert.equal(message, 'Reconnecting… keep this page open. Get online by Sat 22:00 to send 2 shots.')
})

test('names no upload deadline once it has passed', () => {
  const message = getMessage({ screen: 'roll', pendingCount: 2, now: getLocalTime(22, 1) })
  assert.equal(message, 'Reconnecting… keep this page open')
})
