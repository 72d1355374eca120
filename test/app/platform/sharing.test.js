import { expect, jest, test } from '@jest/globals'
import Share from 'react-native-share'

import { createSharing } from '#app/platform/sharing.js'

jest.mock('react-native-share', () => ({ open: require('@jest/globals').jest.fn() }))

test('shareLink does not treat a closed share sheet as a failure', async () => {
  await createSharing().shareLink({ url: 'https://unspool.example/j/7KQ2MXD94R', message: 'Join' })

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }))
})

test('shareFile escapes the path into a file URL', async () => {
  await createSharing().shareFile({ path: '/cache/Noël & Co #1.pdf', type: 'application/pdf' })

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/No%C3%ABl%20%26%20Co%20%231.pdf',
    type: 'application/pdf',
    failOnCancel: false
  })
})
