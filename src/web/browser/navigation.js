// Keeps the open view and overlays in history.state, so that Back closes them. The URL never
// changes, because iOS can ask for the camera again when it does.
import { createStore } from '#shared/store.js'

export function createNavigation () {
  // A reload keeps the view and closes the overlays.
  const store = createStore({ state: { view: window.history.state?.view } })
  window.history.replaceState(store.getSnapshot().state, '')
  let isGoingBack = false

  window.addEventListener('popstate', event => {
    isGoingBack = false
    store.update({ state: event.state ?? {} })
  })

  return {
    subscribe: store.subscribe,
    getSnapshot: store.getSnapshot,

    push (changes) {
      const state = { ...store.getSnapshot().state, ...changes }
      window.history.pushState(state, '')
      store.update({ state })
    },

    // history.back() is asynchronous; without the guard a double tap would leave the page.
    goBack () {
      if (isGoingBack) return
      isGoingBack = true
      window.history.back()
    }
  }
}
