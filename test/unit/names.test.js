import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MAX_GUEST_NAME_LENGTH, validateName } from '#shared/names.js'

const CASES = [
  ...['Søren', 'D’Arcy', '佐藤', '👩🏾‍🌾 Gran', '<b>Al</b>'].map(name => [name, name, null]),
  ['30 emoji', '🥂'.repeat(30), null],
  ['30 decomposed letters', 'e\u0308'.repeat(30), null],
  ['31 letters', 'a'.repeat(31), 'name_too_long'],
  ['only spaces', ' \u00a0 ', 'name_empty'],
  ['a control character', 'Zo\u0007ë', 'name_invalid']
]

for (const [description, name, expected] of CASES) {
  test(`validateName returns ${expected} for ${description}`, () => {
    assert.equal(validateName(name, MAX_GUEST_NAME_LENGTH), expected)
  })
}
