// The design tokens of what the server draws itself: mail, the printed card and the site.

export const colors = {
  background: '#f7f7f4',
  backgroundSecondary: '#eee2d5',
  paper: '#ffffff',
  text: '#23211d',
  textSecondary: '#625d58',
  border: '#d6cfc3',
  accent: '#ff5a1f',
  accentForeground: '#1a0d05',
  accentText: '#b63a0a',
  error: '#c8372d',
  display: '#120a06',
  displayText: '#ff7a3d',
  film: '#1a0f09',
  filmFrame: '#2b1a11'
}

// Mail clients load no web fonts, so mail uses the system's monospace.
export const SYSTEM_FONT_STACK = 'ui-monospace, Menlo, Consolas, monospace'
