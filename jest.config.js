const appProjects = require('./test/support/app/jestProjects');

/** A project that runs in plain Node. `patterns` are relative to the repository root. */
function createNodeProject(displayName, patterns) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: patterns.map((pattern) => `<rootDir>/${pattern}`),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFiles: ['<rootDir>/test/support/setupEnvironment.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true },
          plugins: [require.resolve('./test/support/dynamicImportPlugin')],
        },
      ],
    },
  };
}

module.exports = {
  // A race between transactions takes the Firestore emulator several seconds.
  testTimeout: 120_000,
  testSequencer: require.resolve('./test/support/projectSequencer'),
  workerIdleMemoryLimit: '2GB',
  projects: [
    // Needs no backend.
    createNodeProject('unit', ['!(test)/**/*.test.ts']),
    createNodeProject('server', ['test/{functions,rules,faults}/**/*.test.ts']),
    createNodeProject('browser', ['test/browser/**/*.test.ts']),
    ...appProjects,
  ],
};
