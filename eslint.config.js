const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['mobile/tests/**', 'e2e/**'];

const RESTRICTED_APP_IMPORTS = [
  { regex: '(^@|/)dev/', message: 'Stand-ins are passed in by an entry point in dev/.' },
  { regex: '^react-native-web', message: 'The app has no browser code.' },
  { regex: '^\\.\\./(?!.*assets/)', message: 'Import from another directory with the @/ alias.' },
  {
    regex: '^(@expo-google-fonts/[^/]+|date-fns|date-fns/locale)$',
    allowTypeImports: true,
    message: 'Import the subpath: the package root bundles every font, function or locale.',
  },
];

/** Returns the config that forbids `directory` to import the layers and packages given. */
function restrictLayer(directory, forbiddenLayers, forbiddenPackages = []) {
  const regex = [...forbiddenLayers.map((layer) => `^@/${layer}/`), ...forbiddenPackages].join('|');
  const message = 'Imports run one way: app, components, hooks, sync, then api, device and lib.';
  return {
    files: [`mobile/src/${directory}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...RESTRICTED_APP_IMPORTS, { regex, message }] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const UPPER_LAYERS = ['app', 'components', 'hooks', 'sync'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    '**/expo-env.d.ts',
    'mobile/src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    // tsc and the test runners already resolve every import.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'mobile/index.tsx'],
    rules: {
      'no-restricted-imports': ['error', { patterns: RESTRICTED_APP_IMPORTS }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers. Spread into an array first.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Text|Caption)$/] > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native rejects a string outside Text, although the preview accepts it.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'The font file carries the weight. Use a Text variant.',
        },
      ],
    },
  },
  restrictLayer('components', ['app']),
  restrictLayer('hooks', ['app', 'components']),
  restrictLayer('sync', ['app', 'components', 'hooks']),
  restrictLayer('api', UPPER_LAYERS),
  restrictLayer('device', UPPER_LAYERS),
  restrictLayer('lib', [...UPPER_LAYERS, 'device'], ['^react', '^@?expo', '^@/api/(?!schema$)']),
]);
