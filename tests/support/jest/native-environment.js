const NodeEnvironment = require('./node-environment');

/** React Native's test environment, plus the Node networking that native-setup.ts installs. */
module.exports = class NativeEnvironment extends NodeEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      ReadableStream,
      TextDecoder,
      URL,
      URLSearchParams,
      async fetch(input, init) {
        const request = new Request(input, init);
        // The emulators close idle connections, and a request that reuses one at that moment fails.
        request.headers.set('connection', 'close');
        return fetch(request);
      },
    };
  }
};
