import { fileURLToPath } from 'node:url'

import express, { Router } from 'express'

import { createAssociationRouter } from '#src/pages/associations.js'
import { createCalendarRouter } from '#src/pages/calendar.js'
import { createGuestPageRouter } from '#src/pages/guest-page.js'
import { renderAccountDeletionPage } from '#src/pages/site/account-deletion.js'
import { renderLandingPage } from '#src/pages/site/landing.js'
import { renderOpenAlbumPage } from '#src/pages/site/open-album.js'
import { renderPrivacyPage } from '#src/pages/site/privacy.js'
import { renderSupportPage } from '#src/pages/site/support.js'
import { renderTermsPage } from '#src/pages/site/terms.js'

const SITE_ASSET_DIRECTORY = fileURLToPath(new URL('../../assets/site', import.meta.url))

const PAGE_RENDERERS = {
  '/': renderLandingPage,
  '/privacy': renderPrivacyPage,
  '/terms': renderTermsPage,
  '/support': renderSupportPage,
  '/account-deletion': renderAccountDeletionPage,
  '/events/:eventId/album': renderOpenAlbumPage
}

export function createPageRouter (services) {
  const router = Router()

  for (const [path, renderPage] of Object.entries(PAGE_RENDERERS)) {
    const page = renderPage(services.config)
    router.get(path, (request, response) => response.send(page))
  }
  router.use('/site', express.static(SITE_ASSET_DIRECTORY, { maxAge: '1h' }))
  router.use(createAssociationRouter(services))
  router.use(createCalendarRouter(services))
  router.use(createGuestPageRouter(services))

  return router
}
