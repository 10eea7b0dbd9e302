const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/** Metro reads the `react-native` field. The CommonJS build of ReanimatedSwipeable has no worklets. */
function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] };
}

/** Jest takes one resolver, and both libraries need theirs. */
module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    ...(request.endsWith('/ReanimatedSwipeable') && { packageFilter: selectSourceEntry }),
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNativeModule(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
