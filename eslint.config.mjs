import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'api/generated', 'test-results', 'playwright-report']),
  { extends: [expoConfig], ignores: ['server/**'] },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Metro resolves assets, and Jest hoists mock factories, through require().
    files: ['constants/**', 'tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    ignores: ['**/dev/**', '**/tests/**', 'e2e/**', 'server/bench/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**'], message: 'Only tests may import from dev/.' }] },
      ],
    },
  },
]);
