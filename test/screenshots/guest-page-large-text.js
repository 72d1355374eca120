// Other files' scenarios, with the browser's text size at 200%.
import { scenarios as albumScenarios } from './guest-page-album.js'
import { scenarios as cameraScenarios } from './guest-page-camera.js'
import { scenarios as joinScenarios } from './guest-page-join.js'
import { scenarios as siteScenarios } from './guest-page-site.js'

const FONT_SIZES = { standard: 32, fixed: 26 }
const BASE_SCENARIOS = { ...joinScenarios, ...cameraScenarios, ...albumScenarios, ...siteScenarios }
const SCENARIO_NAMES = [
  'join', 'not-started', 'camera-denied-safari', 'camera-offline', 'camera-finished', 'roll-offline',
  'roll-switch-browser', 'album-long-names', 'viewer-long-names', 'home'
]

function withLargeText (arrange) {
  return async environment => {
    const page = await arrange(environment)
    const devTools = await page.context().newCDPSession(page)
    await devTools.send('Page.setFontSizes', { fontSizes: FONT_SIZES })
    return page
  }
}

export const scenarios = Object.fromEntries(
  SCENARIO_NAMES.map(name => [name, withLargeText(BASE_SCENARIOS[name])])
)
