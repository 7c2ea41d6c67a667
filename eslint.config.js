const javascript = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const lingui = require('eslint-plugin-lingui');
const reactHooks = require('eslint-plugin-react-hooks');
const accessibility = require('eslint-plugin-react-native-a11y');
const typescript = require('typescript-eslint');

module.exports = defineConfig(
  globalIgnores(['build', 'android', 'ios', '**/.expo', 'src/i18n/locales']),
  javascript.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['^\\./locales/', '/locale-data/'] },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.tsx'],
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      ...accessibility.configs.all.rules,
      // A hint is for controls whose label does not already describe the result.
      'react-native-a11y/has-accessibility-hint': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    extends: [lingui.configs['flat/recommended']],
  },
  {
    files: ['src/{app,features,ui}/**/*.tsx'],
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Identifiers, paths and strings without a letter are not interface text.
          ignore: ['^(?![A-Z][a-z])\\S+$', '^[^A-Za-z]*$'],
          ignoreFunctions: ['Error', 'console.*'],
          useTsTypes: true,
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a RandomSource parameter.' },
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
      'no-restricted-globals': ['error', 'performance', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as a parameter.',
        },
      ],
    },
  },
  {
    // Tests carry no type annotations, so they are outside the TypeScript project.
    files: ['test/**/*.{ts,tsx}'],
    ignores: ['test/fakes/**'],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
