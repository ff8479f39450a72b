export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  // These ship as ES modules or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|lucide-react-native|uuid)',
  ],
  // The first test of a run also waits for Babel.
  testTimeout: 90_000,
};
