export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/nativeModules.js'],
  testTimeout: 60_000,
  verbose: true,
  moduleNameMapper: {
    // Jest has no XMLHttpRequest, so real requests go through axios's Node build.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@reduxjs|immer|react-redux|standard-navigation|uuid|@sindresorhus)/)',
  ],
};
