const resolveNative = require('@react-native/jest-preset/jest/resolver');

/**
 * Firebase resolves to its Node builds, which reach the emulators over gRPC. Auth keeps its React
 * Native build, which stores the session as it does on a phone.
 */
function getConditions(request, defaultConditions = []) {
  if (request === '@firebase/auth') return defaultConditions;
  return /^@?firebase/.test(request)
    ? ['node', 'require', 'default']
    : [...defaultConditions, 'node'];
}

module.exports = (request, options) =>
  resolveNative(request, { ...options, conditions: getConditions(request, options.conditions) });
