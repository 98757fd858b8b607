/**
 * Hides a `/u` literal from the preset, which would rewrite it to match UTF-16 code units. marked
 * recompiles the `source` of its patterns with the `u` flag, and would then miss every emoji.
 */
function keepUnicodeRegExps({ types }) {
  return {
    visitor: {
      RegExpLiteral(path) {
        const { pattern, flags } = path.node;
        if (!flags.includes('u')) return;
        const parameters = [types.stringLiteral(pattern), types.stringLiteral(flags)];
        path.replaceWith(types.newExpression(types.identifier('RegExp'), parameters));
      },
    },
  };
}

module.exports = {
  // Without the minimum version of @babel/runtime, Babel copies its helpers into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: '7.25.0' }]],
  // zod uses `export * as`. The worklets plugin has to be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro also loads this without a file name, for which a RegExp as `test` would throw.
  overrides: [
    {
      test: (filename = '') => /node_modules[\\/]marked[\\/]/.test(filename),
      plugins: [keepUnicodeRegExps],
    },
  ],
};
