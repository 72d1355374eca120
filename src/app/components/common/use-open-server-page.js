import { Linking } from 'react-native'

import { useServices } from '#app/hooks/use-services.js'

import { showError } from './flash-messages.jsx'

/** Returns a function that opens a path of the server in the phone's browser. */
export function useOpenServerPage () {
  const { serverUrl } = useServices()
  return path => Linking.openURL(`${serverUrl}${path}`).catch(showError)
}
