module.exports = {
  // Each platform links only its own sign-in library.
  dependencies: {
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
