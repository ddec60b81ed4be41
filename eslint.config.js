const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,screens}.ts'];
const PRODUCTION_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'functions/src/**/*.ts'];
const LOCAL_TIME_METHODS =
  '^((get|set)(FullYear|Month|Date|Day|Hours|Minutes|Seconds)|getTimezoneOffset|toLocale(Date|Time)String|to(Date|Time)String)$';
const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/Text$/]';

const DAYJS_IMPORTS = { group: ['dayjs', 'dayjs/*'], message: 'Use src/domain/time.ts.' };
const PACKAGE_INDEX_IMPORTS = {
  regex: '^(lucide-react-native|es-toolkit(/\\w+)?)$',
  allowTypeImports: true,
  message: 'Import each icon or function by its own path: Metro bundles every module of an index.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|react-native|expo|firebase)($|[-/])',
  message: 'src/domain is pure TypeScript.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['build/', '**/.expo/', '**/dist/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      // The type checker reports these.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Playwright fixtures are not React hooks, and Node scripts are not bundled by Metro.
    files: ['e2e/**', 'bench/**', 'functions/**', 'dev/stack/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DAYJS_IMPORTS, PACKAGE_INDEX_IMPORTS),
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['index.ts', 'src', 'functions'], from: ['dev', 'e2e', 'bench'] },
            { target: 'src', from: 'functions' },
            { target: ['src/domain', 'functions'], from: ['src/data', 'src/ui'] },
            { target: 'src/data', from: 'src/ui' },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The entry point passes implementations in.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression > MemberExpression.callee[property.name=/${LOCAL_TIME_METHODS}/]`,
          message: 'Hermes caches the time zone of Date. Use src/domain/time.ts with an explicit timeZone.',
        },
        {
          selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S/], ${NON_TEXT_ELEMENT} > JSXExpressionContainer > Literal`,
          message: 'React Native cannot render a string outside Text, although a browser can.',
        },
      ],
    },
  },
  {
    files: ['functions/src/**/*.ts'],
    rules: restrictImports(DAYJS_IMPORTS),
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(DAYJS_IMPORTS, PACKAGE_INDEX_IMPORTS, PLATFORM_IMPORTS),
  },
  {
    files: ['src/domain/time.ts'],
    rules: restrictImports(PACKAGE_INDEX_IMPORTS, PLATFORM_IMPORTS),
  },
]);
