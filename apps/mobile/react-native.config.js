module.exports = {
  dependencies: {
    // Each platform links only its own sign-in library.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
    // The crash reporter runs with `enableNative: false`.
    '@sentry/react-native': { platforms: { android: null, ios: null } },
  },
};
