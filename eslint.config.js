import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_CODE = { regex: '(^|/)test(/|$)', message: 'Only tests import test code.' };
const DEV_CODE = { regex: '(^|/)(dev|mobile-dev)(/|$)', message: 'Production code imports no dev code.' };
const APPS = {
  regex: '(^|/)apps/|^@photo-proof/(server|mobile|verify-)',
  message: 'Imports run from apps to packages.',
};
const NODE_BUILT_INS = { regex: '^node:', message: 'This code also runs outside Node.' };
const ADAPTERS = {
  regex: '(^|/)adapters/',
  message: 'Features use ports; only an entry point names an adapter.',
};
const WEB_CRYPTO = {
  regex: '^@photo-proof/protocol$',
  message: 'Hermes has no WebCrypto: import /signing or /presentation.',
  allowTypeImports: true,
};

const ENTRY_POINTS = ['apps/server/src/production-options.ts', 'apps/*/src/adapters/**'];
const SOURCE_RESTRICTIONS = [TEST_CODE, DEV_CODE, APPS];

/** For a file that several calls match, the last one applies. */
function restrictImports(files, patterns, ignores = []) {
  return { files, ignores, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'apps/mobile/android/']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true, ignoreUsingDeclarations: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{apps,packages}/*/{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['bench/**/*.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/{mobile,mobile-dev,verify-page}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['packages/*/src/**'], [...SOURCE_RESTRICTIONS, NODE_BUILT_INS]),
  restrictImports(['apps/*/src/**', 'apps/mobile/index.ts'], SOURCE_RESTRICTIONS),
  restrictImports(['{apps,packages}/*/dev/**', 'apps/mobile-dev/src/**'], [TEST_CODE]),
  restrictImports(['apps/server/src/**'], [...SOURCE_RESTRICTIONS, ADAPTERS], ENTRY_POINTS),
  restrictImports(
    ['apps/mobile/src/**'],
    [...SOURCE_RESTRICTIONS, ADAPTERS, NODE_BUILT_INS, WEB_CRYPTO],
    ENTRY_POINTS,
  ),
);
