import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

const require = createRequire(new URL('../../apps/mobile/', import.meta.url));

/** Evaluates a library as Metro compiles it for a release. The preview does not use Babel. */
function loadReleaseBuild(packageName) {
  const { code } = require('@babel/core').transformFileSync(require.resolve(packageName), {
    configFile: require.resolve('./babel.config.js'),
    envName: 'production',
    caller: { name: 'metro', unstable_transformProfile: 'hermes-stable' },
  });
  const exports = {};
  new Function('exports', 'require', code)(exports, require);
  return exports;
}

it('parses bold text that ends in an emoji in the release build of marked', () => {
  const [paragraph] = loadReleaseBuild('marked').lexer('**Great job 🎉** next');

  expect(paragraph.tokens).toMatchObject([
    { type: 'strong', text: 'Great job 🎉' },
    { text: ' next' },
  ]);
});
