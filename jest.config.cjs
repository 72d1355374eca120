// Tests read and type local times.
process.env.TZ = 'UTC'

const UNCOMPILED_PACKAGES = [
  '@?react-native', '@?expo', '@gorhom', '@shopify', '@notifee', '@dr.pogodin', 'react-router-native'
]

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test/app'],
  testEnvironment: '<rootDir>/test/app/support/environment.cjs',
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro resolves this package to its source too; the compiled copy breaks the worklets plugin.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/app/support/mock-native-modules.js'
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ],
  testTimeout: 120_000,
  // Each worker also runs a server process, with up to 7 PostgreSQL connections.
  maxWorkers: 2
}
