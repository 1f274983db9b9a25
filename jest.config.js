import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

// Keeps Node's fetch, so that tests make real HTTP requests. Expo's fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Prefixes of the packages that need Flow or Expo's Babel plugins.
const babelPackages = ['@?react-native', '@?expo'];
// Prefixes of the packages that ship plain ES modules or TypeScript, which esbuild transforms faster.
const esbuildPackages = [
  'react-native-',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@noble',
  '@scure',
  'canonicalize',
  'ky/',
  'mobx',
  'p-limit',
  'quick-lru',
  'yocto-queue',
];

export default {
  preset: 'jest-expo/android',
  roots: ['apps/mobile', 'apps/mobile-dev', 'test'],
  testMatch: [
    '<rootDir>/apps/mobile?(-dev)/test/**/*.test.ts?(x)',
    '<rootDir>/test/acceptance/**/*.test.tsx',
  ],
  setupFiles: ['<rootDir>/apps/mobile-dev/test/support/set-up-libraries.ts'],
  globalSetup: '<rootDir>/apps/mobile/test/support/server/global-setup.mjs',
  globalTeardown: '<rootDir>/apps/mobile/test/support/server/global-teardown.mjs',
  testTimeout: 60_000,
  maxWorkers: Math.min(availableParallelism(), 3),
  // Its package exports only an `import` condition, which Jest's CommonJS resolver does not match.
  moduleNameMapper: { '^canonicalize$': fileURLToPath(import.meta.resolve('canonicalize')) },
  transform: {
    [`/node_modules/(${esbuildPackages.join('|')}).*\\.(mjs|[jt]sx?)$`]:
      '<rootDir>/apps/mobile-dev/test/support/esbuild-transformer.mjs',
    '\\.(mjs|[jt]sx?)$': [
      'babel-jest',
      {
        // Reanimated is mocked, so its slow Babel plugin is not needed.
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        // `engine` selects the transforms of the phone's bundle.
        caller: { name: 'metro', bundler: 'jest', platform: 'android', engine: 'hermes' },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${[...babelPackages, ...esbuildPackages].join('|')})`],
};
