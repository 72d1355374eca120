import { memo } from 'react'
import { Navigate, Outlet, Route, Routes } from 'react-router-native'

import { useSession } from '#app/api/session.jsx'
import { AccountPage } from '#app/pages/account.jsx'
import { AlbumPage } from '#app/pages/album.jsx'
import { CreateEventPage } from '#app/pages/create-event.jsx'
import { DashboardPage } from '#app/pages/dashboard.jsx'
import { EventsPage } from '#app/pages/events.jsx'
import { GuestDetailPage } from '#app/pages/guest-detail.jsx'
import { GuestPage } from '#app/pages/guest.jsx'
import { InboxPage } from '#app/pages/inbox.jsx'
import { JoinCodePage } from '#app/pages/join-code.jsx'
import { SharePage } from '#app/pages/share.jsx'
import { SignInPage } from '#app/pages/sign-in.jsx'
import { TestCameraPage } from '#app/pages/test-camera.jsx'
import { UpgradePage } from '#app/pages/upgrade.jsx'
import { ROUTES } from '#app/routes.js'

function SignedInOnly () {
  return useSession().token ? <Outlet /> : <Navigate to={ROUTES.signIn} replace />
}

function SignedOutOnly () {
  return useSession().token ? <Navigate to={ROUTES.events} replace /> : <Outlet />
}

export const AppRoutes = memo(function AppRoutes ({ location }) {
  return (
    <Routes location={location}>
      <Route element={<SignedOutOnly />}>
        <Route path={ROUTES.signIn} element={<SignInPage />} />
      </Route>
      <Route element={<SignedInOnly />}>
        <Route path={ROUTES.events} element={<EventsPage />} />
        <Route path={ROUTES.newEvent} element={<CreateEventPage />} />
        <Route path={ROUTES.event} element={<DashboardPage />} />
        <Route path={ROUTES.share} element={<SharePage />} />
        <Route path={ROUTES.album} element={<AlbumPage />} />
        <Route path={ROUTES.guestDetail} element={<GuestDetailPage />} />
        <Route path={ROUTES.upgrade} element={<UpgradePage />} />
        <Route path={ROUTES.inbox} element={<InboxPage />} />
        <Route path={ROUTES.account} element={<AccountPage />} />
        <Route path={ROUTES.testCamera} element={<TestCameraPage />} />
      </Route>
      <Route path={ROUTES.joinCode} element={<JoinCodePage />} />
      <Route path={ROUTES.guest} element={<GuestPage />} />
      <Route path='*' element={<Navigate to={ROUTES.events} replace />} />
    </Routes>
  )
})
