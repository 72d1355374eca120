/** A live activity that shows nothing. `calls` lists what it was asked, such as `['update', 9]`. */
export function createFakeLiveActivity () {
  const calls = []

  return {
    calls,
    async start (content) { calls.push(['start', content]) },
    async update (shotsLeft) { calls.push(['update', shotsLeft]) },
    async end () { calls.push(['end']) }
  }
}
