// A region of the screen is light (paper) or dark (display). Both map the same colour roles.
import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { colors } from '#shared/tokens.js'

const ThemeContext = createContext('light')

export function ThemeRegion ({ theme, children }) {
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useThemeName () {
  return useContext(ThemeContext)
}

export function useColors () {
  return colors[useThemeName()]
}

/** Returns a hook that selects the style sheet of the enclosing region. */
export function createThemedStyles (getStyles) {
  const sheets = {
    light: StyleSheet.create(getStyles(colors.light)),
    dark: StyleSheet.create(getStyles(colors.dark))
  }
  return function useStyles () {
    return sheets[useThemeName()]
  }
}
