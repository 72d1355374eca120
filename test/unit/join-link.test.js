import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseJoinCode, parseJoinLink } from '#shared/join-link.js'

const VALID_INPUTS = [
  '7KQ2MXD94R',
  ' 7kq2m xd94r\n',
  '7KQ2M-XD94R',
  '７ＫＱ２ＭＸＤ９４Ｒ',
  'unspool.example/j/7kq2mxd94r/',
  'Join us: https://unspool.example/j/7KQ2MXD94R?fbclid=1.'
]

for (const input of VALID_INPUTS) {
  test(`parseJoinCode reads ${JSON.stringify(input)}`, () => {
    assert.equal(parseJoinCode(input), '7KQ2MXD94R')
  })
}

for (const input of ['', '7KQ2MXD94', '7KQ2MXD94RR', 'https://unspool.example/j/7KQ2MXD94RR']) {
  test(`parseJoinCode returns null for ${JSON.stringify(input)}`, () => {
    assert.equal(parseJoinCode(input), null)
  })
}

test('parseJoinLink keeps the letter case of the recovery token', () => {
  const link = parseJoinLink('https://unspool.example/j/7kq2mxd94r#recover=aB-_9')

  assert.deepEqual(link, { joinCode: '7KQ2MXD94R', recoveryToken: 'aB-_9' })
})
