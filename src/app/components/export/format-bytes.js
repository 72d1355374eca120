const UNITS = [
  { name: 'GB', bytes: 1e9, decimalCount: 2 },
  { name: 'MB', bytes: 1e6, decimalCount: 0 },
  { name: 'KB', bytes: 1e3, decimalCount: 0 }
]

function getUnit (bytes) {
  return UNITS.find(unit => bytes >= unit.bytes) ?? UNITS.at(-1)
}

function formatInUnit (bytes, unit) {
  return (bytes / unit.bytes).toFixed(unit.decimalCount)
}

// "164 MB"
export function formatBytes (bytes) {
  const unit = getUnit(bytes)
  return `${formatInUnit(bytes, unit)} ${unit.name}`
}

// "112 / 164 MB"
export function formatByteProgress ({ receivedBytes, totalBytes }) {
  return `${formatInUnit(receivedBytes, getUnit(totalBytes))} / ${formatBytes(totalBytes)}`
}
