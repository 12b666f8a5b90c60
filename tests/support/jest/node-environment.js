const { TestEnvironment } = require('jest-environment-node');

/** Clears a file's timers when it ends. The Firebase SDKs keep retry timers after their apps are deleted. */
module.exports = class NodeEnvironment extends TestEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = new Proxy(globalThis[name], {
        apply: (startTimer, _receiver, timerArguments) => {
          const timer = startTimer(...timerArguments);
          this.timers.push(new WeakRef(timer));
          return timer;
        },
      });
    }
  }

  async teardown() {
    for (const timer of this.timers) clearTimeout(timer.deref());
    await super.teardown();
  }
};
