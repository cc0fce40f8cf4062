import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.tsx` files render React Native, which needs Jest: see app/jest.config.js.
    include: ['{core,app,server}/test/**/*.test.ts'],
    // By default a core is left free, which on a machine with two is half of it.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
