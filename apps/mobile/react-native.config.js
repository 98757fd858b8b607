module.exports = {
  dependencies: {
    // Each platform links only its own sign-in library.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
    // Only iOS needs it for the phone's model, and on Android it adds an install referrer library.
    'react-native-device-info': { platforms: { android: null } },
    // The crash reporter runs with `enableNative: false`.
    '@sentry/react-native': { platforms: { android: null, ios: null } },
  },
};
