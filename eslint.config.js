import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each of the app's folders may import only from those after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'constants', 'domain'];
/** The same for the backend. */
const BACKEND_LAYERS = ['http', 'ocr', 'translation', 'engines', 'config'];
/** The workspaces meet only through @lorito/contract, and none of them needs its tests or tools. */
const OUTSIDE = ['app', 'backend/src', 'backend/test', 'contract', 'dev', 'scripts', 'test'];

const DEVICE_LIBRARIES = {
  regex: '^@?(react|expo|zustand)',
  message: 'domain/ holds pure rules: see docs/architecture.md.',
};

function forbidImports(files, folders, ...otherPatterns) {
  const oneWay = {
    regex: `^(\\.\\./|@/)+(${[...OUTSIDE, ...folders].join('|')})(/|$)`,
    message: 'Imports point one way: see docs/architecture.md.',
  };
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [oneWay, ...otherPatterns] }] },
  };
}

function inLayers(root, layers) {
  return layers.map((layer, depth) => forbidImports(`${root}/${layer}/**`, layers.slice(0, depth)));
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/', 'dev/output/']),
  {
    ignores: ['app/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/**/*.{js,mjs,cjs,ts,tsx}'],
    extends: [expo],
    // The compiler checks imports, and far faster than these rules, which parse every library.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['app/**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  inLayers('app', APP_LAYERS),
  inLayers('backend/src', BACKEND_LAYERS),
  forbidImports('app/domain/**', APP_LAYERS.slice(0, -1), DEVICE_LIBRARIES),
  forbidImports('contract/src/**', []),
);
