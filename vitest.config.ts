import { configDefaults, defineConfig } from 'vitest/config';

const REAL_DATA_TESTS = '**/*.real-data.test.ts';

// Files that end in .test.tsx need React Native, and run under Jest's iOS and Android presets.
export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'real-data' ? REAL_DATA_TESTS : '**/*.test.ts'],
    exclude: [
      ...configDefaults.exclude,
      '**/.next/**',
      ...(mode === 'real-data' ? [] : [REAL_DATA_TESTS]),
    ],
    setupFiles: ['dev/testing/seed-properties.ts'],
    env: { LOG_LEVEL: 'silent' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
