const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of src/, highest first. A file imports from its own layer and those below. */
const LAYERS = [
  ['services'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['training', 'importExport', 'storage'],
  ['theme', 'i18n', 'constants', 'utils'],
];

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js'];
const PURE_FILES = ['src/{training,importExport,storage,constants,utils}/**/*.js'];
const UI_FILES = ['App.js', 'src/{screens,components,navigation}/**/*.js'];

const toSourcePaths = (names) => names.map((name) => `./src/${name}`);

function listScreenAreas() {
  return readdirSync(path.join(__dirname, 'src/screens'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: [...toSourcePaths(LAYERS.slice(0, index + 1).flat()), './App.js'],
    message: 'Imports point down the LAYERS of eslint.config.js.',
  })),
  ...listScreenAreas().map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
    message: 'Move what two screen areas share to src/components.',
  })),
  { target: './App.js', from: './src/services', message: 'App receives its services as a prop.' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
  { target: './dev', from: ['./test', './e2e'] },
];

const BARREL_IMPORTS = {
  regex: '^(date-fns|date-fns/locale|@expo-google-fonts/barlow)$',
  message: 'Metro does not tree-shake: import the subpath, such as date-fns/format.',
};
const ADAPTED_IMPORTS = {
  regex:
    '^(expo-(notifications|file-system|document-picker|sharing|haptics|keep-awake|localization|splash-screen|system-ui)|@react-native-(async-storage|community)/)',
  message: 'Only src/services imports this library. Use store.services.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'This layer runs in plain Node: no React, React Native or Expo.',
};

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: MISSING_IN_HERMES },
  { object: 'crypto', property: 'randomUUID', message: MISSING_IN_HERMES },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
  ),
];

const DATE_PARSER = ":matches(NewExpression[callee.name='Date'], [callee.object.name='Date'])";
const RESTRICTED_SYNTAX = [
  {
    selector: `${DATE_PARSER} > Literal[raw=/^['"]/]:not([value=/^\\d{4}-\\d\\d-\\d\\d(T|$)/])`,
    message: 'Hermes parses only ISO 8601 text as a date.',
  },
  {
    selector: `${DATE_PARSER} > TemplateLiteral > TemplateElement[value.raw=/[ ,\\u002F]/]`,
    message: 'Hermes parses only ISO 8601 text as a date.',
  },
  {
    selector: ":matches(Literal[value='web'], Property[key.name='web'], [name='__DEV__'])",
    message: 'The app has no web or development branch: hand in a stand-in from dev/.',
  },
];

const TEXT_PROPS = [
  '(.*L|l)abel',
  '(.*T|t)itle',
  '(.*M|m)essage',
  '(accessibilityH|h)int',
  'aria-(label|valuetext)',
  '(placeholder|subtitle|overline|text|body|detail|description|caption|error)',
];

const declareGlobals = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'ios/', 'android/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'max-lines': ['error', 250],
      'no-warning-comments': ['error', { terms: ['todo:', 'fixme'] }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS] }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto'],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS, ADAPTED_IMPORTS] }] },
  },
  {
    files: PURE_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS, FRAMEWORK_IMPORTS] }],
    },
  },
  {
    files: ['src/**/*.web.js'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: 'No .web.js in src/.' }],
    },
  },
  {
    files: UI_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: TEXT_PROPS },
          'object-properties': { include: TEXT_PROPS },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{dev,test,e2e,bench,plugins}/**/*.js'],
    languageOptions: { globals: declareGlobals(['__dirname', '__filename', 'Buffer']) },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: {
      globals: declareGlobals(
        'jest describe test expect beforeAll beforeEach afterAll afterEach'.split(' '),
      ),
    },
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'only' },
        { object: 'test', property: 'skip' },
        { object: 'describe', property: 'skip' },
      ],
    },
  },
]);
