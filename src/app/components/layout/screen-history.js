// Mirrors the router's history, which does not expose its entries. Consecutive entries with one
// pathname share a `screenKey`, and are one mounted screen.

export function createHistory (location) {
  return { entries: [{ location, screenKey: location.key, isPushed: false }], poppedEntry: null }
}

export function applyNavigation ({ entries }, { location, navigationType }) {
  const current = entries.at(-1)

  if (navigationType === 'POP') {
    const index = entries.findIndex(entry => entry.location.key === location.key)
    if (index === -1) return createHistory(location)
    const isSameScreen = entries[index].screenKey === current.screenKey
    return { entries: entries.slice(0, index + 1), poppedEntry: isSameScreen ? null : current }
  }

  const isPushed = navigationType === 'PUSH'
  const entry = location.pathname === current.location.pathname
    ? { ...current, location }
    : { location, screenKey: location.key, isPushed }
  return { entries: [...(isPushed ? entries : entries.slice(0, -1)), entry], poppedEntry: null }
}

/** Returns the latest entry of each screen, bottom first. */
export function listScreens ({ entries }) {
  return entries.filter((entry, index) => entry.screenKey !== entries[index + 1]?.screenKey)
}
