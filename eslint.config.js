import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const folders = (names, message) => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`,
  message,
});
const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const tooling = folders(
  ['dev', 'test', 'bench'],
  'Entry points hand stand-ins in.',
);
const appCode = folders(['src'], 'Share code through common/.');
const serverCode = folders(['server'], 'Share code through common/.');
const nodeModules = { regex: '^node:', message: 'This code runs on Hermes.' };
const allIcons = {
  regex: '^lucide-react-native$',
  message: 'Import icons one by one: the whole set adds 2.2 MB.',
};
const phoneOnly = {
  regex: '^(\\.\\./)+device',
  message: 'Only index.js imports it. Call useDevice().',
};
const screens = folders(['screens'], 'Imports run from screens inwards.');
const views = folders(
  ['components', 'navigation'],
  'Imports run from screens inwards.',
);
const routes = {
  regex: '/routes\\.js$',
  message: 'Imports run from routes inwards.',
};
const onPhone = [tooling, serverCode, nodeModules, allIcons];

// What React Native adds to the language. Hermes has no other browser globals.
const hermesGlobals = Object.fromEntries(
  [
    'AbortController',
    'FileReader',
    'FormData',
    'WebSocket',
    '__DEV__',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);
const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
].map(use => ({ ...use, message: 'Hermes or Node 20 lacks it.' }));

export default [
  { ignores: ['android', 'ios', 'build', '.dev', 'test-results'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{server,dev,test,bench}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.js', 'src/**', 'dev/preview/**', 'test/screens/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: hermesGlobals,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['dev/preview/**', 'test/journeys/**', 'bench/screens/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },

  {
    files: ['{src,common,server}/**'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  forbid(['common/**'], ...onPhone, appCode),
  forbid(['server/**'], tooling, appCode, routes),
  forbid(['server/{app,routes}.js'], tooling, appCode),
  forbid(['src/**'], ...onPhone, phoneOnly),
  forbid(['src/components/**'], ...onPhone, phoneOnly, screens),
  forbid(
    ['src/{api,config,store,theme,utils}/**'],
    ...onPhone,
    phoneOnly,
    screens,
    views,
  ),
];
