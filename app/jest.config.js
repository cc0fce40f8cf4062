const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// These ship only as ES modules or JSX, so Babel has to see them.
const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@noble|entities';

const project = ({ watchPlugins: _unused, ...preset }) => ({
  ...preset,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/test/native/phone.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, '/node_modules/@react-native/babel-preset/'],
});

// The browser tests never load the phones' halves of the `.web` twins. These tests run the app with them.
module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  testTimeout: 120_000,
  // The app's sync and cache timers outlive its test.
  forceExit: true,
};
