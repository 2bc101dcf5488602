const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

/** A project that renders the native component tree with a `jest-expo` platform preset. */
function createNativeProject(displayName, { watchPlugins, ...preset }) {
  const [modulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: require.resolve('./environment'),
    resolver: require.resolve('./resolver'),
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transformIgnorePatterns: [
      modulesPattern.replace('(?!(', '(?!(@shopify/flash-list|'),
      ...otherPatterns,
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/setupEnvironment.ts'],
    setupFilesAfterEnv: [
      require.resolve('./setupNativeModules.tsx'),
      require.resolve('./setupLifecycle.ts'),
    ],
  };
}

module.exports = [
  createNativeProject('ios', getIOSPreset()),
  createNativeProject('android', getAndroidPreset()),
];
