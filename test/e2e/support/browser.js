import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser']

function findChromium () {
  const executablePath = process.env.CHROMIUM_PATH ?? process.env.PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(existsSync)
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set')
  return executablePath
}

export function launchBrowser ({ cameraFeedPath } = {}) {
  const cameraArguments = cameraFeedPath
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFeedPath}`]
    : []
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--enable-unsafe-swiftshader', ...cameraArguments]
  })
}
