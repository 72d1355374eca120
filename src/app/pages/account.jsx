import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useDeleteAccount, useSignOut } from '#app/api/account.js'
import { useSession } from '#app/api/session.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { DisplayPanel } from '#app/components/common/display-panel.jsx'
import { FramedSection } from '#app/components/common/framed-section.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useOpenServerPage } from '#app/components/common/use-open-server-page.js'
import { Header } from '#app/components/layout/header.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { TabBar } from '#app/components/layout/tab-bar.jsx'
import { spacing } from '#shared/tokens.js'

const LINKS = [
  { path: '/support', title: 'Help and contact', icon: 'lifebuoy' },
  { path: '/privacy', title: 'Privacy policy', icon: 'shield-lock-outline' },
  { path: '/terms', title: 'Terms of use', icon: 'file-document-outline' }
]

export function AccountPage () {
  const openServerPage = useOpenServerPage()
  const { host } = useSession()
  const signOut = useSignOut()
  const deleteAccount = useDeleteAccount()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const confirmDeletion = () => setOpenSheet('delete')

  return (
    <Page header={<Header title='Account' leading='none' />} tabBar={<TabBar />} contentStyle={styles.content}>
      <DisplayPanel>
        <Text variant='displayLabel' color='textSecondary'>Signed in as</Text>
        <Text variant='title' maxFontSizeMultiplier={1.4}>{host.email}</Text>
      </DisplayPanel>
      <FramedSection title='Unspool'>
        {LINKS.map(({ path, title, icon }, index) => (
          <ListRow
            key={path}
            role='link'
            icon={icon}
            title={title}
            trailingIcon='arrow-top-right'
            isLast={index === LINKS.length - 1}
            onPress={() => openServerPage(path)}
          />
        ))}
      </FramedSection>
      <FramedSection title='Your account'>
        <ListRow icon='logout' title='Sign out' onPress={() => setOpenSheet('sign-out')} />
        <ListRow icon='trash-can-outline' title='Delete account' color='error' isLast onPress={confirmDeletion} />
      </FramedSection>
      <ConfirmSheet
        isOpen={openSheet === 'sign-out'}
        title='Sign out?'
        message='Your events keep running. Their photos are cleared from this app until you sign in again.'
        confirmLabel='Sign me out'
        onConfirm={() => signOut.mutate()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title='Delete your account?'
        message='This erases every event and photo of yours, for your guests too. It can’t be undone.'
        confirmLabel='Delete everything'
        isDestructive
        mutation={deleteAccount}
        onConfirm={() => deleteAccount.mutate()}
        onClose={closeSheet}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl }
})
