import assert from 'node:assert/strict'
import { test } from 'node:test'

import { searchGuests } from '#app/album/search-guests.js'

const guests = ['Zoë', 'D’Arcy', '佐藤', 'Uncle Rob', 'Łukasz'].map(name => ({ display_name: name }))

for (const [searchText, expectedName] of [
  ['zoe', 'Zoë'], ["d'arcy", 'D’Arcy'], ['藤', '佐藤'], [' ROB ', 'Uncle Rob'], ['luk', 'Łukasz']
]) {
  test(`"${searchText}" matches only ${expectedName}`, () => {
    assert.deepEqual(searchGuests({ guests, searchText }), [{ display_name: expectedName }])
  })
}
