import { createContext } from 'preact'
import { useContext } from 'preact/hooks'

import { useStore } from './use-store.js'

export const ServicesContext = createContext(null)

/** Returns `{ session, deferredLoader, navigation, telemetry }`. */
export function useServices () {
  return useContext(ServicesContext)
}

export function useSessionSnapshot () {
  return useStore(useServices().session)
}

/** For a joined guest's pages, which render only once the camera has loaded. */
export function useCamera () {
  return useServices().deferredLoader.getSnapshot().camera
}

export function useCameraSnapshot () {
  return useStore(useCamera())
}
