const Sequencer = require('@jest/test-sequencer').default;

/**
 * Runs one file of each project first. With a cold cache, that file compiles most of its project's modules,
 * and two workers that start on the same project would both do so.
 */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const contexts = new Set(sortedTests.map(({ context }) => context));
    const firstTests = [...contexts].map((context) => sortedTests.find((test) => test.context === context));
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
