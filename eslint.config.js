import reactHooks from 'eslint-plugin-react-hooks'
import neostandard from 'neostandard'

const DEV_AND_TEST = ['#dev/*', '#test/*', '**/dev/**', '**/test/**']
const SERVER = ['**/server/**']
const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/datetimepicker',
  'expo-haptics',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*'
]
const BROWSER_GLOBALS = ['document', 'window', 'navigator', 'localStorage', 'indexedDB']

// Patterns use .gitignore syntax, in which a leading `#` must be escaped.
function restrictImports (files, patterns) {
  const group = [...patterns, ...DEV_AND_TEST, ...SERVER].map(name => name.replace(/^#/, '\\#'))
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] } }
}

export default [
  { ignores: ['server/', 'dist/', '.cache/', '.data/', '.expo/', 'android/', 'ios/', '**/*.d.ts'] },
  ...neostandard(),
  {
    rules: {
      // JSON fields are snake_case, as in the API.
      camelcase: ['error', { properties: 'never' }],
      '@stylistic/max-len': ['error', { code: 110, ignoreUrls: true, ignoreStrings: true }]
    }
  },
  {
    files: ['{src,dev}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  restrictImports(['index.js', 'modules/**/*.js', 'src/app/platform/**'], ['#web/*']),
  {
    ...restrictImports(['src/app/**/*.{js,jsx}'], ['#web/*', ...NATIVE_ONLY_PACKAGES]),
    ignores: ['src/app/platform/**']
  },
  restrictImports(['src/web/**/*.{js,jsx}'], ['#app/*', 'react', 'react-*']),
  restrictImports(['src/shared/**/*.js'], ['#app/*', '#web/*', 'node:*', 'react*', 'preact*']),
  {
    files: ['src/{app,shared}/**/*.{js,jsx}'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] }
  }
]
