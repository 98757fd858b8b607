import { defineConfig } from 'vite';

// Bundles the server with the contracts, which are TypeScript source. Libraries stay external.
export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: { main: 'src/main.ts', reencrypt: 'src/cli/key-rotation/main.ts' },
    },
  },
});
