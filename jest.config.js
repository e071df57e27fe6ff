const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@fortawesome/react-native-fontawesome',
  '@dr.pogodin',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testTimeout: 120000,
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};
