import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';

const SOURCE_FILE = /\/(apps\/mobile|packages\/design)\/src\/.*\.tsx?$/;
const WORKLET_IMPORT = /from 'react-native-(reanimated|gesture-handler|worklets)'/;

// The libraries publish their own browser variants as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Runs the Babel plugin that Metro runs for the phone. Nothing animates without it. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    if (!SOURCE_FILE.test(filename) || !WORKLET_IMPORT.test(code)) return null;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      retainLines: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code;
  },
};

function createProxy(prefix: string, target: string): Record<string, ProxyOptions> {
  return { [`${prefix}/`]: { target, ws: true, rewrite: url => url.slice(prefix.length) } };
}

/** The proxies put the server on the preview's origin, so that the server needs no CORS. */
export function createPreviewConfig(
  backend: { serverUrl: string; controlUrl: string },
  port: number,
): InlineConfig {
  const listenOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      ...createProxy('/server', backend.serverUrl),
      ...createProxy('/control', backend.controlUrl),
    },
  };
  return {
    configFile: false,
    root: path.join(import.meta.dirname, 'preview'),
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    server: listenOptions,
    preview: listenOptions,
  };
}
