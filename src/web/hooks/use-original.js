import { useEffect, useReducer, useState } from 'preact/hooks'

import { createPhotoFile } from '#web/browser/save-photo.js'

async function fetchJpeg (url, signal) {
  const response = await fetch(url, { signal })
  const type = response.headers.get('Content-Type')
  if (!response.ok || type !== 'image/jpeg') {
    throw new Error(`GET ${url} returned status ${response.status} with Content-Type ${type}`)
  }
  return response.blob()
}

/**
 * Downloads a photo's original once, to show (`objectUrl`) and to save (`file`). The file has to
 * exist before the tap on Save, because the share sheet needs that tap's user activation.
 */
export function useOriginal ({ original_url: url, taken_at: takenAt }) {
  const [download, setDownload] = useState(null)
  const [retryCount, retry] = useReducer(count => count + 1, 0)

  useEffect(() => {
    const controller = new AbortController()
    let objectUrl
    setDownload(null)

    fetchJpeg(url, controller.signal).then(image => {
      const file = createPhotoFile({ image, takenAt })
      objectUrl = URL.createObjectURL(file)
      setDownload({ url, status: 'success', file, objectUrl })
    }, () => {
      if (!controller.signal.aborted) setDownload({ url, status: 'error' })
    })

    return () => {
      controller.abort()
      URL.revokeObjectURL(objectUrl)
    }
  }, [url, takenAt, retryCount])

  return download?.url === url ? { ...download, retry } : { status: 'pending', retry }
}
