const Sequencer = require('@jest/test-sequencer').default;

// The server tests' load on the emulator delays listeners, so they follow the acceptance tests. The
// browser test is last, because the emulator keeps working for a closed page's listeners.
const PROJECT_RANKS = { server: 1, browser: 2 };

module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    const getRank = (test) => PROJECT_RANKS[test.context.config.displayName?.name] ?? 0;
    return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
  }
};
