// Measures the guest page against its targets, and exits with 1 when one is missed.
// Usage: npm run bench:page [-- load | shutter | photo | album]
import { cpus } from 'node:os'

import { withBuiltClients } from '#test/e2e/support/clients.js'
import { startEnvironment } from '#test/e2e/support/environment.js'
import { measureAlbum } from './bench-guest-page/album.js'
import { measurePhotoSize, measureShutter } from './bench-guest-page/camera.js'
import { measureLoad } from './bench-guest-page/load.js'

// Each returns a list of `{ name, value, unit, limit }`; `limit` is optional.
const BENCHMARKS = {
  load: measureLoad,
  shutter: measureShutter,
  photo: measurePhotoSize,
  album: measureAlbum
}

function printResult ({ name, value, unit, limit = Infinity }) {
  const isMet = value <= limit
  const verdict = limit === Infinity ? '' : `${isMet ? 'within' : 'OVER'} ${limit} ${unit}`
  console.log(`${name.padEnd(64)}${value.toFixed(1).padStart(8)} ${unit.padEnd(6)}${verdict}`)
  if (!isMet) process.exitCode = 1
}

const selectedNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BENCHMARKS)
const unknownName = selectedNames.find(name => !(name in BENCHMARKS))
if (unknownName) {
  throw new Error(`unknown benchmark ${unknownName}; expected one of ${Object.keys(BENCHMARKS)}`)
}

console.log(`${cpus().length} × ${cpus()[0].model}, Node ${process.version}`)
await withBuiltClients({ includesApp: false }, async () => {
  for (const name of selectedNames) {
    const environment = await startEnvironment()
    try {
      (await BENCHMARKS[name](environment)).forEach(printResult)
    } finally {
      await environment.stop()
    }
  }
})
