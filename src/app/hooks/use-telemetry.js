import { createContext, useContext } from 'react'

export const TelemetryContext = createContext(null)

/** @returns {{ report: (name: string) => void, reportError: (name: string, error: Error) => void }} */
export function useTelemetry () {
  return useContext(TelemetryContext)
}
