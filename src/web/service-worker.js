// Lets a joined guest reload with no network. It caches the page and its assets, and never an API
// response or a photo. cli/vite/service-worker-plugin.js prepends RELEASE.

/* global RELEASE, caches, self */

const CACHE_NAME = `unspool-${RELEASE.id}`
const PAGE_PATH = '/index.html'
const NAVIGATION_TIMEOUT_MS = 3000

// A tab that is still open on the previous release may yet load one of that release's chunks.
const RETAINED_RELEASE_COUNT = 2

async function cacheRelease () {
  const cache = await caches.open(CACHE_NAME)
  await cache.addAll([new Request(PAGE_PATH, { cache: 'reload' }), ...RELEASE.assetPaths])
  await self.skipWaiting()
}

async function deleteOldReleases () {
  const otherNames = (await caches.keys()).filter(name => name !== CACHE_NAME)
  const oldNames = otherNames.reverse().slice(RETAINED_RELEASE_COUNT - 1)
  await Promise.all(oldNames.map(name => caches.delete(name)))
  await self.clients.claim()
}

// The network comes first, so that a reload picks up a new release.
async function getPage (request) {
  const networkResponse = fetch(request)
  const timeout = new Promise(resolve => setTimeout(resolve, NAVIGATION_TIMEOUT_MS))
  const response = await Promise.race([networkResponse.catch(() => null), timeout])
  if (response && response.status < 500) return response
  return await caches.match(PAGE_PATH, { cacheName: CACHE_NAME, ignoreVary: true }) ?? networkResponse
}

async function getAsset (request) {
  return await caches.match(request, { ignoreVary: true }) ?? fetch(request)
}

self.addEventListener('install', event => event.waitUntil(cacheRelease()))
self.addEventListener('activate', event => event.waitUntil(deleteOldReleases()))

self.addEventListener('fetch', event => {
  const { request } = event
  const { pathname } = new URL(request.url)
  if (request.mode === 'navigate' && pathname.startsWith('/j/')) event.respondWith(getPage(request))
  else if (pathname.startsWith('/assets/')) event.respondWith(getAsset(request))
})
