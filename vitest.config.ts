import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    // Screens are `.test.tsx` and run under Jest, with React Native's presets.
    include: ['{core,server,mobile,scripts}/**/*.test.ts'],
    setupFiles: ['./core/src/testing/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
