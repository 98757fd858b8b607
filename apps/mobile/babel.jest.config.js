// Jest compiles node_modules with this configuration. As with Metro's inline requires, a module
// loads on its first use, so a test does not compile and run everything that a library exports.
module.exports = {
  extends: './babel.config.js',
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
};
