import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/integration/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
