// The files with which iOS and Android verify that our links may open the app.

import { Router } from 'express'

import { createNotFoundError } from '#src/errors.js'

const APP_LINK_PATHS = ['/j/*', '/events/*/album']

export function createAssociationRouter ({ config }) {
  const router = Router()

  router.get('/.well-known/apple-app-site-association', (request, response) => {
    if (!config.iosAppId) throw createNotFoundError('APPLE_TEAM_ID and APP_STORE_BUNDLE_ID are not set')
    const components = APP_LINK_PATHS.map(path => ({ '/': path }))
    response.json({ applinks: { details: [{ appIDs: [config.iosAppId], components }] } })
  })

  router.get('/.well-known/assetlinks.json', (request, response) => {
    if (!config.androidApp) {
      throw createNotFoundError('ANDROID_CERTIFICATE_FINGERPRINTS and PLAY_STORE_PACKAGE_NAME are not set')
    }
    response.json([{
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.androidApp.packageName,
        sha256_cert_fingerprints: config.androidApp.certificateFingerprints
      }
    }])
  })

  return router
}
