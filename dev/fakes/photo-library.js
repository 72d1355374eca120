// Records the URIs of saved photos.

export function createFakePhotoLibrary () {
  const savedUris = []
  let isPermitted = true

  return {
    requestPermission: async () => isPermitted,
    async savePhoto (uri) { savedUris.push(uri) },

    savedUris,
    setPermitted (value) { isPermitted = value }
  }
}
