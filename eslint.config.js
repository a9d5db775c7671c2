import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/*.spec.js', '**/testing/**'];
const PARTS = ['core', 'driver', 'server', 'web'];
const APP_LAYERS = ['navigation', 'screens', 'components', 'store', 'services', 'utils'];

// The server's floors, from the top, with the tables that each folder owns. A folder imports only from the
// floors below its own.
const SERVER_FLOORS = [
  { cli: [] },
  { demo: [] },
  { live: [], reports: [] },
  { mail: ['notifications'], learning: ['forecasts', 'rounds'], push: [], plans: ['planRuns', 'simulations'] },
  {
    tracking: ['trackingTokens', 'shownTimes'],
    'order-import': ['importedRows', 'importMappings'],
    phone: [],
  },
  { timelines: ['etaModels'], proofs: ['proofs'] },
  {
    record: [
      ...['plans', 'routes', 'routeEvents', 'dayEnds', 'locationPoints', 'tracks'],
      ...['stops', 'stopDrivers', 'stopCopies', 'stopEvents'],
    ],
  },
  { fleet: ['vehicles'], orders: ['orders', 'orderTexts', 'orderTrigrams', 'pins'] },
  { accounts: ['orgs', 'users', 'sessions', 'passkeys', 'passkeyChallenges'], maps: [], optimizer: [] },
  { http: [] },
  { db: ['jobs'] },
  { util: [] },
];
const ASSEMBLY = ['server/app.js', 'server/services.js', 'server/start.js'];

const floorZones = SERVER_FLOORS.flatMap((floor, level) =>
  Object.keys(floor).map((folder) => {
    const others = SERVER_FLOORS.slice(0, level + 1)
      .flatMap(Object.keys)
      .filter((other) => other !== folder);
    return {
      target: `server/${folder}`,
      from: [...others.map((other) => `server/${other}`), ...(level > 1 ? ASSEMBLY : [])],
    };
  }),
).filter(({ from }) => from.length > 0);

const NO_EMPTY_CATCH = [
  'CatchClause > BlockStatement[body.length=0]',
  "CallExpression[callee.property.name='catch'] > :function > BlockStatement[body.length=0]",
].map((selector) => ({ selector, message: 'Handle the error or let it rise.' }));

const FLAG = '/^(removed|elsewhere|formerWindow|needsNewDate)$/';
const STATUS = '/^(Pending|CheckedIn|Completed|Rescheduled)$/';
const NO_RAW_FLAGS = [
  `MemberExpression[property.name=${FLAG}]:not([object.name=/^(change|query)$/])`,
  `ObjectPattern > Property[key.name=${FLAG}]`,
  `BinaryExpression > Literal[value=${STATUS}]`,
  `CallExpression > Literal[value=${STATUS}]`,
  `CallExpression > Literal[value=/^(\\w+\\.)?(removed|elsewhere|formerWindow|needsNewDate)$/]`,
  "Literal[value='checked_in_by_mistake']",
].map((selector) => ({ selector, message: "Ask core for the stop's state." }));

// A query may join another folder's table to its own. For anything more, that folder exports a function or a query.
function ownTablesOnly([folder, tables]) {
  const named = (argument) => `[arguments.${argument}.value=/^(${tables.join('|')})( as \\w+)?$/]`;
  const restricted = [
    `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/]:not(${named(0)})`,
    `CallExpression[callee.property.name='selectFrom'][arguments.0.type='Literal']:not(${named(0)})`,
    `CallExpression[callee.name='ownedBy']:not(${named(1)})`,
  ].map((selector) => ({ selector, message: 'Each table has one owner. Ask the folder that owns this one.' }));
  const ownsFlags = folder === 'record' || folder === 'orders';
  const anyColumn = { group: ['**/record/writes.js'], importNames: ['setStop', 'setRoute'] };
  return {
    files: [`server/${folder}/**`],
    ignores: [...TESTS, 'server/db/{migrations/**,open.js,portable.js}'],
    rules: {
      'no-restricted-syntax': ['error', ...NO_EMPTY_CATCH, ...restricted, ...(ownsFlags ? [] : NO_RAW_FLAGS)],
      'no-restricted-imports': ['error', { patterns: [anyColumn] }],
    },
  };
}

// Imports run one way: each part may use core and nothing else, and each layer of the app only those below it.
const zones = [
  ...floorZones,
  ...PARTS.map((part) => ({
    target: part,
    from: [...PARTS.filter((other) => other !== part && other !== 'core'), 'e2e', 'bench'],
  })),
  ...APP_LAYERS.slice(1).map((layer, i) => ({
    target: `driver/src/${layer}`,
    from: APP_LAYERS.slice(0, i + 1).map((above) => `driver/src/${above}`),
  })),
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.js', '.jsx', '.mjs', '.json', '.ts'],
          conditionNames: ['import', 'require', 'node', 'default'],
        }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-restricted-syntax': ['error', ...NO_EMPTY_CATCH],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Styles sit at the foot of their file, where only a function may reach them.
      'no-use-before-define': ['error', { functions: false, classes: false, variables: false }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/namespace': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { commonjs: true }],
    },
  },
  { files: ['**/*.{js,jsx}'], ignores: TESTS, rules: { 'import-x/no-restricted-paths': ['error', { zones }] } },
  ...SERVER_FLOORS.flatMap(Object.entries).map(ownTablesOnly),
  {
    files: ['driver/src/**', 'web/**/*.{js,jsx}'],
    ignores: [...TESTS, 'driver/src/store/migrations.js'],
    rules: { 'no-restricted-syntax': ['error', ...NO_EMPTY_CATCH, ...NO_RAW_FLAGS] },
  },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  {
    files: ['*.js', 'server/**', 'scripts/**', 'bench/**', 'e2e/**', 'web/*.js', 'driver/{scripts,plugins}/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  { files: ['driver/*.config.js', 'driver/plugins/**', ...TESTS], languageOptions: { globals: globals.node } },
  // Browser tests and benchmarks hand functions to the page.
  { files: ['web/**', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['driver/**/*.web.js', 'driver/public/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['driver/**'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        XMLHttpRequest: 'readonly',
      },
    },
  },
  { files: ['driver/**/*.test.js', 'driver/**/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['driver/**/*.js', 'web/console/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['driver/src/{navigation,screens,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['axios', '@react-native-*/*', '@rnmapbox/*', '@sentry/*', 'expo-*', '!expo-status-bar'],
              message: 'The network, storage and device modules are each wrapped once, in services/.',
            },
          ],
        },
      ],
    },
  },
];
