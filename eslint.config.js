import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Forbids, in `files`, each import that matches a pattern. The last matching block wins. */
const forbidImports = (files, ...bans) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: bans.map(([regex, message]) => ({ regex, message })) },
    ],
  },
});

/** The store's subjects. Each may import only those before it. */
const STORE_LAYERS = ['connection', 'door', 'scan', 'list', 'sync', 'account'];

/** The domain's subjects. Each may import only those before it. */
const DOMAIN_LAYERS = [
  'timeline',
  'ledger',
  'tickets',
  'people',
  'events',
  'checkIn',
  'reports',
  'erasure',
  'organizerApi',
];

/** Forbids a subject's imports from those that come after it. */
const laterThan = (layers, index) => [
  `^\\.\\./(${layers.slice(index + 1).join('|')})/`,
  `These folders import in this order: ${layers.join(', ')}.`,
];

const NO_SERVER = ['(^|/)server/', 'The app and the server share only rules/ and languages/.'];
const NO_APP = ['(^|/)src/', 'The app and the server share only rules/ and languages/.'];
const NO_NAVIGATION = ['/Navigation/', 'Imports run Navigation, Screens, then component or redux.'];
const NO_SCREENS = ['/Screens/', 'Imports run Navigation, Screens, then component or redux.'];
const NO_COMPONENTS = ['/component/', 'Flows and services draw nothing.'];
const NO_STORE = ['(^|/)(react-)?redux(/|$)|^@reduxjs/', 'Components know no store.'];
const NO_REDUX = [
  `^react-redux|^@reduxjs/|/store|/(${STORE_LAYERS.join('|')})/`,
  'Services know no Redux.',
];
const NO_SQL = ['^(better-sqlite3|pg)$', 'All SQL lives in server/db/.'];
const NO_QUERIES = [
  '/db/(?!(open|backup|copy)\\.js)',
  'HTTP, the page and the command reach the data through the domain.',
];
const NO_DOMAIN = ['/domain/', 'The domain uses the queries, and never the reverse.'];
const NO_WAYS_IN = ['/(http|cli|organize)/', 'The domain knows no way in.'];

const NO_PLATFORMS = ['/platforms/', 'The platforms use the domain, and never the reverse.'];

const TWO_WORDS = '/[a-z]{2}[,.:]? [a-z]{2}/i';
const SHOWN =
  '/^(label|title|subtitle|detail|spoken|placeholder|aria-label|accessibility(Label|Hint))$/';
const BARE_TEXTS = [
  'JSXText[value=/[a-z]/i]',
  `:not(NewExpression) > Literal[value=${TWO_WORDS}]`,
  `TemplateElement[value.raw=/(^| )[a-z]{2,} | [a-z]{2,}/i]`,
  `:matches(JSXAttribute[name.name=${SHOWN}], Property[key.name=${SHOWN}]) > Literal[value=/^[A-Z]/]`,
  'JSXExpressionContainer :matches(ConditionalExpression, LogicalExpression) > Literal[value=/^[A-Z]/]',
];

export default [
  { ignores: ['android/', 'ios/', 'dist/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['src/**', 'rules/**', 'index*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: [
      '**/*.web.js',
      'test/{browser,engines,sweeps}/**',
      'bench/**',
      'server/organize/assets/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    // Only the globals that React Native provides on Hermes.
    files: ['src/**', 'index*.js'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'AbortController',
          'clearInterval',
          'clearTimeout',
          'performance',
          'setInterval',
          'setTimeout',
        ].map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['src/**', 'index*.js', 'test/app/**'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { react, 'react-hooks': reactHooks },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },

  forbidImports(
    ['rules/**'],
    [
      '^(?!\\./|(@sindresorhus/transliterate|json-logic-js)$)',
      'rules/ imports only its table of letters and JSON logic.',
    ],
  ),
  forbidImports(['server/**'], NO_APP, NO_SQL),
  forbidImports(['server/{http,cli,organize}/**'], NO_APP, NO_SQL, NO_QUERIES),
  forbidImports(['server/domain/**'], NO_APP, NO_SQL, NO_WAYS_IN, NO_PLATFORMS),
  ...DOMAIN_LAYERS.slice(0, -1).map((layer, index) =>
    forbidImports(
      [`server/domain/${layer}/**`],
      NO_APP,
      NO_SQL,
      NO_WAYS_IN,
      NO_PLATFORMS,
      laterThan(DOMAIN_LAYERS, index),
    ),
  ),
  forbidImports(['server/db/**'], NO_APP, NO_WAYS_IN, NO_DOMAIN),
  forbidImports(['src/**', 'index*.js'], NO_SERVER),
  forbidImports(['src/Screens/**'], NO_SERVER, NO_NAVIGATION),
  forbidImports(['src/component/**'], NO_SERVER, NO_NAVIGATION, NO_SCREENS, NO_STORE),
  forbidImports(['src/redux/**'], NO_SERVER, NO_NAVIGATION, NO_SCREENS, NO_COMPONENTS),
  ...STORE_LAYERS.slice(0, -1).map((layer, index) =>
    forbidImports(
      [`src/redux/${layer}/**`],
      NO_SERVER,
      NO_NAVIGATION,
      NO_SCREENS,
      NO_COMPONENTS,
      laterThan(STORE_LAYERS, index),
    ),
  ),
  forbidImports(
    ['src/redux/services/**'],
    NO_SERVER,
    NO_NAVIGATION,
    NO_SCREENS,
    NO_COMPONENTS,
    NO_REDUX,
  ),
  {
    files: ['src/{Navigation,Screens,component}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...BARE_TEXTS.map((selector) => ({
          selector,
          message: 'Put the text in languages/en.json, and look it up with t().',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/App.js', 'src/{Navigation,Screens,component,redux}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: 'src/ holds App.js, Navigation/, Screens/, component/ and redux/ only.',
        },
      ],
    },
  },
];
