module.exports = {
  // Without the minimum version of @babel/runtime, Babel copies its helpers into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: '7.25.0' }]],
  // zod uses `export * as`. The worklets plugin has to be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
