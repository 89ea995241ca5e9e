// A zone that no test selects, so that code which uses the process's zone fails.
process.env.TZ = 'America/Denver';

const projects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/player-page/'],
  clearMocks: true,
}));

export default {
  projects,
  // The first test of a file also pays for transforming the modules that React Native loads lazily.
  testTimeout: 180_000,
};
