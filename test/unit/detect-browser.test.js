import assert from 'node:assert/strict'
import { test } from 'node:test'
import { detectBrowser } from '#web/browser/detect-browser.js'

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_4 like Mac OS X) AppleWebKit/605.1.15'
const MAC = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 Safari/605.1.15'

const CASES = [
  ['Safari on an iPhone', `${IPHONE} Version/18.4 Mobile/15E148 Safari/604.1`, 'ios', false],
  ['Safari on an iPad', MAC, 'ios', false],
  ['Chrome on an iPhone', `${IPHONE} CriOS/135.0 Mobile/15E148 Safari/604.1`, 'iosChrome', false],
  ['Instagram on an iPhone', `${IPHONE} Mobile/15E148 Instagram 372.0`, 'ios', true],
  ['Chrome on Android', 'Mozilla/5.0 (Linux; Android 10; K) Chrome/135.0 Mobile Safari/537.36', 'android', false],
  ['an Android web view', 'Mozilla/5.0 (Linux; Android 14; Pixel 8; wv) Safari/537.36', 'android', true]
]

for (const [description, userAgent, platform, isInApp] of CASES) {
  test(`detectBrowser recognises ${description}`, () => {
    assert.deepEqual(detectBrowser({ userAgent, maxTouchPoints: 5 }), { platform, isInApp })
  })
}
