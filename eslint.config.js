import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each of the app's folders may import only from those after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'domain'];

function forbidImports(files, folders) {
  const patterns = [
    {
      regex: `^(\\.\\./|@/)+(${folders.join('|')})(/|$)`,
      message: 'Imports point one way: see docs/architecture.md.',
    },
  ];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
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
  APP_LAYERS.map((layer, depth) => forbidImports(`app/${layer}/**`, ['test', ...APP_LAYERS.slice(0, depth)])),
  forbidImports('backend/src/ocr/**', ['http']),
  forbidImports('backend/src/translation/**', ['http', 'ocr']),
  forbidImports('backend/src/engines/**', ['http', 'ocr', 'translation']),
);
