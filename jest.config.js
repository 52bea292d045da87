const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  'react-redux',
  '@reduxjs',
  'immer',
  'victory',
  'uuid',
  'jose',
  'kysely',
  'ensure-string',
  '@exodus',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '\\.css$': '<rootDir>/tests/support/empty.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/screens/support/phone.ts'],
});

const node = (name) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  // Looking up a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Promise', 'Set', 'String', 'Symbol'],
  testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
  transform: { '\\.[jt]s$': '<rootDir>/tests/support/esbuildTransform.js' },
});

module.exports = {
  testTimeout: 120_000,
  // The default leaves a core idle, which on two cores doubles the time.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  projects: [node('rules'), node('server'), phone('ios'), phone('android')],
};
