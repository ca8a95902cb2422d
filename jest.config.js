const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

/** Tests of code that imports no React Native run once, in plain Node. */
const NODE_TEST_DIRECTORIES = ['training', 'storage', 'store', 'importExport', 'utils', 'catalog'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: NODE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.js`),
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
