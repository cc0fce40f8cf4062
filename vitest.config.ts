import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.tsx` files render React Native, which needs Jest: see app/jest.config.js.
    include: ['{core,app,server}/test/**/*.test.ts'],
    // By default a core is left free, which on a machine with two is half of it.
    maxWorkers: '100%',
    // Loading the server again for each file would take as long as its tests do.
    isolate: false,
    unstubEnvs: true,
    unstubGlobals: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
