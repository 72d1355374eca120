import Share from 'react-native-share'

import { getFileUri } from './file-uri.js'

/** The system share sheet. Closing it without sharing is not an error. */
export function createSharing () {
  return {
    async shareLink ({ url, message }) {
      await Share.open({ url, message, failOnCancel: false })
    },

    // On Android `path` must be in the cache directory, which is all that the file provider exposes.
    async shareFile ({ path, type }) {
      await Share.open({ url: getFileUri(path), type, failOnCancel: false })
    }
  }
}
