// Packages that ship modern JavaScript or JSX, which jest must compile.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify',
  '@gorhom',
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/testing/setUp.js'],
  moduleNameMapper: {
    '^@(shared|features)/(.*)$': '<rootDir>/src/$1/$2',
    '\\.css$': '<rootDir>/testing/noStyles.js',
    // The build for Node, which reaches the stand-in server without a phone's XMLHttpRequest.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['android', 'ios'].map(onPlatform),
  globalSetup: './testing/startServer.js',
  testTimeout: 300_000,
};
