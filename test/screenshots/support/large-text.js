/** Wraps a scenario, so that the app has the system text size at 200%. */
export function withLargeText (arrange) {
  return environment => arrange({
    ...environment,
    openApp: options => environment.openApp({ ...options, fontScale: '2' })
  })
}
