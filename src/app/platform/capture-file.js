import * as fs from '@dr.pogodin/react-native-fs'

/** Never rejects: a file left in the system's temporary directory must not cost the photo. */
export function deleteCaptureFile (path) {
  return fs.unlink(path).catch(() => {})
}
