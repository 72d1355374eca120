import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyNavigation, createHistory, listScreens } from '#app/components/layout/screen-history.js'

const EVENTS = { key: 'a', pathname: '/events' }
const ALBUM = { key: 'b', pathname: '/album' }
const FILTERED_ALBUM = { key: 'c', pathname: '/album', search: '?guest=1' }
const INBOX = { key: 'd', pathname: '/inbox' }

function navigateFromEvents (...steps) {
  return steps.reduce(
    (history, [navigationType, location]) => applyNavigation(history, { navigationType, location }),
    createHistory(EVENTS)
  )
}

const listLocations = history => listScreens(history).map(screen => screen.location)

test('a push keeps the covered screen', () => {
  assert.deepEqual(listLocations(navigateFromEvents(['PUSH', ALBUM])), [EVENTS, ALBUM])
})

test('a replace swaps the top screen', () => {
  assert.deepEqual(listLocations(navigateFromEvents(['PUSH', ALBUM], ['REPLACE', INBOX])), [EVENTS, INBOX])
})

test('a pop holds the removed screen for its exit transition', () => {
  const history = navigateFromEvents(['PUSH', ALBUM], ['POP', EVENTS])

  assert.deepEqual(listLocations(history), [EVENTS])
  assert.equal(history.poppedEntry.location, ALBUM)
})

test('a change of only the query keeps the screen mounted', () => {
  const screens = listScreens(navigateFromEvents(['PUSH', ALBUM], ['PUSH', FILTERED_ALBUM]))

  assert.deepEqual(screens.map(screen => screen.screenKey), [EVENTS.key, ALBUM.key])
  assert.equal(screens.at(-1).location, FILTERED_ALBUM)
})

test('a pop within one screen starts no exit transition', () => {
  assert.equal(navigateFromEvents(['PUSH', ALBUM], ['PUSH', FILTERED_ALBUM], ['POP', ALBUM]).poppedEntry, null)
})

test('a pop to an unknown entry starts a new stack', () => {
  assert.deepEqual(listLocations(navigateFromEvents(['PUSH', ALBUM], ['POP', INBOX])), [INBOX])
})
