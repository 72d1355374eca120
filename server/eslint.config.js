import neostandard from 'neostandard'

// Patterns use .gitignore syntax, in which a leading `#` must be escaped.
const DEV_AND_TEST = ['\\#bench/*', '\\#dev/*', '\\#test/*', '**/bench/**', '**/dev/**', '**/test/**']
// A relative path could leave server/, so modules are imported as `#src/…`.
const PARENT_DIRECTORIES = ['../*']

export default [
  { ignores: ['.data/'] },
  ...neostandard({ noJsx: true }),
  {
    rules: {
      // Columns and JSON fields are snake_case.
      camelcase: ['error', { properties: 'never' }],
      '@stylistic/max-len': [
        'error',
        { code: 110, ignoreUrls: true, ignoreStrings: true, ignoreTemplateLiterals: true }
      ]
    }
  },
  {
    files: ['src/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: [...DEV_AND_TEST, ...PARENT_DIRECTORIES] }] }]
    }
  }
]
