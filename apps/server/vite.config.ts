import { defineConfig } from 'vite';

// Bundles the server with the contracts, which are TypeScript source. Libraries stay external.
export default defineConfig({
  build: { ssr: 'src/main.ts', target: 'node20', sourcemap: true },
});
