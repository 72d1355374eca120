import { createContext } from 'preact'
import { useContext } from 'preact/hooks'

import { useStore } from './use-store.js'

export const ServicesContext = createContext(null)

/** Returns `{ session, camera, navigation, telemetry }`. */
export function useServices () {
  return useContext(ServicesContext)
}

export function useSessionSnapshot () {
  return useStore(useServices().session)
}

export function useCameraSnapshot () {
  return useStore(useServices().camera)
}
