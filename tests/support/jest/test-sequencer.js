const Sequencer = require('@jest/test-sequencer').default;

/**
 * With a cold cache, the first native file compiles the whole app, and a second worker would repeat that.
 * The Node files therefore run between it and the other native files.
 */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const isNodeTest = ({ context }) => context.config.displayName?.name === 'node';
    const nativeTests = sortedTests.filter((test) => !isNodeTest(test));
    return [...nativeTests.slice(0, 1), ...sortedTests.filter(isNodeTest), ...nativeTests.slice(1)];
  }
};
