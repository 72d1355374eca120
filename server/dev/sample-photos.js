import fs from 'node:fs'

const PHOTO_DIRECTORY = new URL('photos/', import.meta.url)

export const SAMPLE_PHOTO_NAMES = fs.readdirSync(PHOTO_DIRECTORY)
  .filter(fileName => fileName.endsWith('.jpg'))
  .map(fileName => fileName.slice(0, -'.jpg'.length))
  .sort()

export function readSamplePhoto (name) {
  return fs.promises.readFile(new URL(`${name}.jpg`, PHOTO_DIRECTORY))
}
