import { StyleSheet, View } from 'react-native'

import { TextLink } from '#app/components/common/text-link.jsx'
import { useOpenServerPage } from '#app/components/common/use-open-server-page.js'
import { spacing } from '#shared/tokens.js'

const PAGES = [
  { label: 'Privacy', path: '/privacy' },
  { label: 'Terms', path: '/terms' },
  { label: 'Support', path: '/support' }
]

export function LegalLinks () {
  const openServerPage = useOpenServerPage()

  return (
    <View style={styles.links}>
      {PAGES.map(({ label, path }) => (
        <TextLink key={path} label={label} onPress={() => openServerPage(path)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl }
})
