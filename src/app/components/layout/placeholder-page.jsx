import { StyleSheet } from 'react-native'

import { ErrorState } from '#app/components/common/empty-state.jsx'
import { spacing } from '#shared/tokens.js'

import { Page } from './page.jsx'

/** The page of a `query` without data: its error and a retry, or else `skeleton`. */
export function PlaceholderPage ({ query, skeleton, isFullWidth, ...pageProps }) {
  if (query.isError) {
    return <Page {...pageProps}><ErrorState error={query.error} onRetry={() => query.refetch()} /></Page>
  }

  return (
    <Page {...pageProps} isScrollable={false} contentStyle={[styles.clip, !isFullWidth && styles.margin]}>
      {skeleton}
    </Page>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  margin: { paddingHorizontal: spacing.page, paddingTop: spacing.sm }
})
