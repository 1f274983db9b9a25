import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Test files share a module cache (`isolate: false`): no test mocks a module, and each owns its database.
const sharedOptions = { isolate: false, testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  oxc: { jsx: { importSource: 'preact' } },
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        extends: true,
        test: {
          ...sharedOptions,
          name: 'default',
          include: ['{packages,apps}/*/test/**/*.test.ts', 'test/{acceptance,commands}/**/*.test.ts'],
          exclude: ['apps/mobile*/**', '**/node_modules/**'],
        },
      },
      ...['conformance', 's3', 'production'].map((name) => ({
        extends: true as const,
        test: { ...sharedOptions, name, include: [`test/${name}/**/*.test.ts`] },
      })),
    ],
  },
});
