const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

/** Forbids `target` to import from each of `sources`. */
function forbidImports(target, sources) {
  return sources.map((from) => ({ target, from }));
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/shared/api/generated', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  {
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...forbidImports(['./index.ts', './src'], ['./dev', './server', './test', './e2e']),
            ...forbidImports('./src/features', ['./src/app']),
            ...forbidImports('./src/store', ['./src/app', './src/features']),
            ...forbidImports('./src/shared', ['./src/app', './src/features', './src/store']),
          ],
        },
      ],
      // A browser renders text in any element, so only a device would fail.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='AppText']) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'React Native rejects text outside <AppText>.',
        },
      ],
      // Node and Chromium have these, so no test would notice that Hermes lacks them.
      'no-restricted-globals': [
        'error',
        'crypto',
        'Temporal',
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'supportedValuesOf' },
      ],
    },
  },
);
