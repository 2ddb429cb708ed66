const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Screen tests talk to the real emulators, so Firebase and its transport use their Node builds.
const NODE_PACKAGE_PATTERN = /^(firebase|@firebase\/|@grpc\/|uuid$|jose$)/;

module.exports = (request, options) =>
  NODE_PACKAGE_PATTERN.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReanimated(request, {
        ...options,
        defaultResolver: (innerRequest, innerOptions) =>
          resolveForReactNative(innerRequest, {
            ...innerOptions,
            defaultResolver: options.defaultResolver,
          }),
      });
