// Without a service worker, as in most in-app browsers, only reloading offline is lost.
export function registerServiceWorker () {
  const register = () => navigator.serviceWorker?.register('/service-worker.js').catch(() => {})
  register()
  // An installation that a weak connection interrupted starts again.
  window.addEventListener('online', register)
}
