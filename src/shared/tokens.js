// Design tokens for the app and the guest page. Components read these roles, never literals.

const lightColors = {
  background: '#f7f7f4',
  backgroundCenter: '#f7f7f4',
  backgroundSecondary: '#eee2d5',
  backgroundElevated: '#fbfaf7',
  text: '#23211d',
  textSecondary: '#625d58',
  textGlow: '#00000000',
  border: '#d6cfc3',
  divider: '#e6e0d4',
  accent: '#ff5a1f',
  accentForeground: '#1a0d05',
  accentText: '#b63a0a',
  accentBackground: '#ff5a1f17',
  error: '#c8372d',
  errorForeground: '#ffffff',
  success: '#24753f',
  warningBackground: '#f3e9cf',
  warningText: '#6d4c00',
  backdrop: '#120a068c',
  film: '#1a0f09',
  filmFrame: '#2b1a11',
  filmForeground: '#f7f7f4',
  paper: '#ffffff',
  ink: '#23211d',
  screenFlash: '#fff6e8'
}

// A dark region has one hue, so errors and successes are marked by a word or an icon.
const darkColors = {
  ...lightColors,
  background: '#120a06',
  backgroundCenter: '#22120a',
  backgroundSecondary: '#1f120b',
  backgroundElevated: '#1f120b',
  text: '#ff7a3d',
  textSecondary: '#c9683a',
  textGlow: '#ff5a1f8c',
  border: '#ff7a3d54',
  divider: '#ff7a3d26',
  accentText: '#ff7a3d',
  accentBackground: '#ff7a3d1f',
  error: '#ff7a3d',
  errorForeground: '#1a0d05',
  success: '#ff7a3d',
  warningBackground: '#1f120b',
  warningText: '#ff7a3d'
}

export const colors = { light: lightColors, dark: darkColors }

// The PostScript names of the files in fonts/.
export const fontFamilies = {
  text: 'CommitMono-400Regular',
  textBold: 'CommitMono-600Regular',
  display: 'DepartureMono-Regular'
}

export const fontSizes = {
  label: 11,
  secondary: 13,
  body: 15,
  title: 17,
  displayLabel: 13,
  headlineSmall: 22,
  headline: 28,
  headlineLarge: 33,
  numeralSmall: 22,
  numeral: 44,
  numeralLarge: 55
}

export const lineHeights = { label: 16, secondary: 19, body: 22, title: 24 }

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32, xxxl: 48 }

export const sizes = { button: 50, touchTarget: 44, border: 1 }

export const durationsMs = { color: 150, geometry: 280 }
