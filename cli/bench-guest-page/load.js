// A first visit, with an empty cache, on a venue's weak network.
import { BYTES_PER_KB, getMedian } from './statistics.js'

const RUN_COUNT = 5
const BYTES_PER_SECOND = 400_000 / 8
const NETWORK = {
  offline: false,
  latency: 400,
  downloadThroughput: BYTES_PER_SECOND,
  uploadThroughput: BYTES_PER_SECOND
}

// An init script. Join is usable in the first frame that shows its name field.
function recordJoinTime () {
  window.joinTime = new Promise(resolve => {
    function checkFrame () {
      if (document.querySelector('input[name="name"]')) resolve(performance.now())
      else window.requestAnimationFrame(checkFrame)
    }
    checkFrame()
  })
}

// A response counts in full, headers included, when it was requested before Join was rendered.
async function readLoadFigures () {
  const usableMs = await window.joinTime
  await document.fonts.ready
  const cameraChunk = await new Promise(resolve => {
    new PerformanceObserver(list => {
      const entry = list.getEntries().find(({ name }) => /deferred-modules.*\.js$/.test(name))
      if (entry) resolve(entry)
    }).observe({ type: 'resource', buffered: true })
  })
  await Promise.all([...document.images].map(image => image.decode()))
  const entries = [...performance.getEntriesByType('navigation'), ...performance.getEntriesByType('resource')]
  const invitation = entries.find(entry => entry.name.includes('/invitations/'))
  const sumBytes = selection => selection.reduce((sum, entry) => sum + entry.transferSize, 0)
  return {
    usableMs,
    cameraLoadedMs: cameraChunk.responseEnd,
    bytesBeforeJoin: sumBytes(entries.filter(entry => entry.startTime < invitation.responseEnd)),
    totalBytes: sumBytes(entries)
  }
}

async function loadJoinPage ({ openGuestPage }, url) {
  const page = await openGuestPage({ url: 'about:blank', initScript: recordJoinTime })
  const cdpSession = await page.context().newCDPSession(page)
  await cdpSession.send('Network.enable')
  await cdpSession.send('Network.emulateNetworkConditions', NETWORK)
  await page.goto(url)
  const figures = await page.evaluate(readLoadFigures)
  await page.close()
  return figures
}

export async function measureLoad (environment) {
  const event = await environment.server.createEvent({ name: 'Zoë & Théo' })
  const runs = []
  for (let index = 0; index < RUN_COUNT; index++) runs.push(await loadJoinPage(environment, event.join_url))
  const getMedianOf = key => getMedian(runs.map(run => run[key]))

  return [
    {
      name: 'Transferred before Join is usable',
      value: getMedianOf('bytesBeforeJoin') / BYTES_PER_KB,
      unit: 'KB',
      limit: 50
    },
    {
      name: 'Transferred with fonts and images',
      value: getMedianOf('totalBytes') / BYTES_PER_KB,
      unit: 'KB',
      limit: 150
    },
    {
      name: `Join usable at 400 kbit/s and 400 ms, median of ${RUN_COUNT}`,
      value: getMedianOf('usableMs'),
      unit: 'ms',
      limit: 2500
    },
    { name: 'Camera and album code loaded, in the background', value: getMedianOf('cameraLoadedMs'), unit: 'ms' }
  ]
}
