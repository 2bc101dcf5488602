const Sequencer = require('@jest/test-sequencer').default;

/** Runs the server tests last: their load on the emulator delays the app tests' listeners. */
module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    const isServerTest = (test) => test.context.config.displayName?.name === 'server';
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter((test) => !isServerTest(test)),
      ...sortedTests.filter(isServerTest),
    ];
  }
};
