export function getFileUri (path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}
