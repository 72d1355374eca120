// For what no feature test can tell: where the camera's settings are, and what a share sheet offers.

const IN_APP_TOKEN = /FBAN|FBAV|Instagram|Line\/|MicroMessenger|Snapchat|TikTok|LinkedIn|; wv\)/

function detectPlatform ({ userAgent, maxTouchPoints }) {
  if (/Android/.test(userAgent)) return 'android'
  if (/CriOS/.test(userAgent)) return 'iosChrome'
  // An iPad presents itself as a Mac.
  if (/iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1)) return 'ios'
  return 'other'
}

export function detectBrowser ({ userAgent, maxTouchPoints } = navigator) {
  const platform = detectPlatform({ userAgent, maxTouchPoints })
  const isIosWebView = platform === 'ios' && !/Safari\//.test(userAgent)
  return { platform, isInApp: isIosWebView || IN_APP_TOKEN.test(userAgent) }
}
