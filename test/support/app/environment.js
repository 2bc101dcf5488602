const { TestEnvironment } = require('jest-environment-node');

const NETWORK_GLOBALS = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

/** Saves Node's network globals, which the Expo preset replaces, for setupNativeModules.tsx. */
module.exports = class NativeEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeGlobals = Object.fromEntries(
      NETWORK_GLOBALS.map((name) => [name, globalThis[name]]),
    );
  }
};
