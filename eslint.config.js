import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const APP = ['App.js', '{navigation,views,components,hooks,services,stores,locales,constants,utils}/**'];
const TESTS = ['**/__tests__/**', '**/*.test.js', 'jest/**'];

// Imports run one way: each folder, and the folders that it may not reach.
const OUT_OF_REACH = {
  navigation: ['server'],
  views: ['navigation', 'services', 'stores', 'server'],
  components: ['navigation', 'views', 'services', 'stores', 'server'],
  hooks: ['navigation', 'views', 'components', 'server'],
  services: ['navigation', 'views', 'components', 'hooks', 'server'],
  stores: ['navigation', 'views', 'components', 'hooks', 'services', 'server'],
  utils: ['navigation', 'views', 'components', 'hooks', 'services', 'stores', 'server'],
  locales: ['navigation', 'views', 'components', 'hooks', 'services', 'stores', 'server'],
  constants: ['navigation', 'views', 'components', 'hooks', 'services', 'stores', 'server'],
  rules: [
    'navigation',
    'views',
    'components',
    'hooks',
    'services',
    'stores',
    'utils',
    'constants',
    'locales',
    'server',
  ],
  server: ['navigation', 'views', 'components', 'hooks', 'services', 'stores', 'utils', 'constants', 'locales'],
  'server/platform': ['server/features', 'server/http'],
};

const notOnHermes = (entry) => ({ ...entry, message: 'Hermes does not have this.' });
const MISSING_FROM_HERMES = [
  ...['toSorted', 'throwIfAborted', 'formatRange', 'formatRangeToParts', 'toBase64', 'fromBase64'].map((property) => ({
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'AbortSignal', property: 'abort' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
].map(notOnHermes);
const GLOBALS_MISSING_FROM_HERMES = ['crypto', 'FinalizationRegistry', 'Iterator', 'Temporal'].map((name) =>
  notOnHermes({ name }),
);

const ITERATOR_HELPER = notOnHermes({
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]' +
    '[property.name=/^(map|filter|find|some|every|reduce|toArray|forEach|flatMap|take|drop)$/]',
});
const COLOUR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|(white|black|transparent)$)/i]',
  message: 'Colours belong in constants/.',
};

export default [
  { ignores: ['dist/', '.expo/', '.data/', 'test-results/'] },
  ...expo,
  prettier,
  {
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(OUT_OF_REACH).map(([target, from]) => ({ target, from })) },
      ],
      // These parse every dependency, and the bundler and the tests find the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: [...APP, 'rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER, COLOUR_LITERAL],
    },
  },
  { files: ['**/*.web.js'], rules: { 'no-restricted-properties': 'off', 'no-restricted-globals': 'off' } },
  {
    files: APP,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@date-fns/tz', message: 'Use rules/wallClock, which works on Hermes.' },
      ],
    },
  },
  { files: ['constants/**'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['{server,scripts,bench,e2e}/**', '*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['{scripts,bench}/**', 'server/cli.js'], rules: { 'no-console': 'off' } },
  // Playwright's fixtures and the database's `borrow` call a function named `use`.
  { files: ['{server,e2e}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: TESTS,
    ignores: ['server/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
];
