/** Records what would reach the system share sheet, in `sharedItems`. */
export function createFakeSharing ({ onShare } = {}) {
  const sharedItems = []

  async function share (item) {
    sharedItems.push(item)
    await onShare?.(item)
  }

  return { sharedItems, shareLink: share, shareFile: share }
}
