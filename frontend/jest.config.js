const TRANSFORMED = '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|d3-|internmap';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{app,src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/device.ts'],
  moduleNameMapper: {
    // Node has no XMLHttpRequest.
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@club/core/(.*)$': '<rootDir>/../core/src/$1',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED}))`, '/(scripts|backend/test)/'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/demo-server.js',
  globalTeardown: '<rootDir>/test/demo-server-stop.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
