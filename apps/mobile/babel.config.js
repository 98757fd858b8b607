module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`. The worklets plugin has to be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
