import { defineConfig } from 'vite';

// Bundles the server with the contracts, which are TypeScript source. Libraries stay external.
export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: {
        main: 'src/main.ts',
        operator: 'src/cli/operator/main.ts',
        'pdf-renderer': 'src/domains/receipts/pdf-renderer.js',
        reencrypt: 'src/cli/key-rotation/main.ts',
      },
      // Every chunk is beside pdf-renderer.js, which the server finds relative to its own file.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
});
