export function openEventStream ({ path, onEvent, onError }) {
  const source = new window.EventSource(path)
  for (const name of ['ping', 'invalidate']) source.addEventListener(name, () => onEvent(name))
  source.addEventListener('error', onError)
  return () => source.close()
}
