import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { layersRule } from './scripts/eslint-layers.js';

const serverFolder = fileURLToPath(new URL('server', import.meta.url));

const RECORD_TABLES = 'skus|components|partCodes|partResults|documents|findings';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const serverCode = { regex: '^(\\.\\./)+server/', message: 'The app reaches the server by HTTP.' };
const navigation = {
  group: ['@react-navigation/*'],
  message: 'React Navigation stays inside components/navigation.',
};
const network = {
  group: ['axios', '**/services/api', '**/services/api/*'],
  message: 'Screens and components reach the server through a hook.',
};
const userInterface = {
  regex: '^(\\.\\./)+(app|components|hooks)(/|$)',
  message: 'Services and stores know nothing of the interface.',
};

const hermesLacks = JSON.parse(
  readFileSync(new URL('mobile/testing/hermes-lacks.json', import.meta.url)),
);
const onPhones = { message: 'Phones lack this: Hermes and React Native do not provide it.' };
const hermesOnly = {
  'no-restricted-globals': ['error', ...hermesLacks.globals.map((name) => ({ name, ...onPhones }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(hermesLacks.statics).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, ...onPhones })),
    ),
    ...Object.values(hermesLacks.methods)
      .flat()
      .map((property) => ({ property, ...onPhones })),
  ],
};

export default defineConfig([
  globalIgnores(['dist', '**/.expo', 'mobile/ios', 'mobile/android']),
  js.configs.recommended,
  { files: ['mobile/**/*.{js,jsx}'], extends: [expo] },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-use-before-define': ['error', { functions: false, variables: false }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{server,scripts,bench,e2e,examples}/**', 'rules/**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: {
      ...forbid({ regex: '^[^.]|/(server|mobile)/', message: 'rules/ stands alone.' }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'rules/ has no clock: take the date as an argument.',
        },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: ['**/*.test.js', 'server/testing/**'],
    plugins: { server: { rules: { layers: layersRule(serverFolder) } } },
    rules: { 'server/layers': 'error' },
  },
  {
    files: ['server/**'],
    ignores: ['**/*.test.js', 'server/{core,testing,platform/migrations}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.property.name=/From$|Into$|Table$|Join$/] > Literal[value=/^(${RECORD_TABLES})$/]`,
          message: "Only the core queries the record's tables.",
        },
      ],
    },
  },
  {
    files: ['{mobile,rules}/**/*.{js,jsx}'],
    // The next step is worded on the server.
    ignores: ['**/*.{test,web}.{js,jsx}', 'rules/next-step/wording.js'],
    rules: hermesOnly,
  },
  { files: ['mobile/plugins/**'], languageOptions: { globals: globals.node } },
  { files: ['mobile/**/*.{js,jsx}'], rules: forbid(serverCode, navigation) },
  { files: ['mobile/{app,components}/**'], rules: forbid(serverCode, navigation, network) },
  { files: ['mobile/components/navigation/**'], rules: forbid(serverCode, network) },
  { files: ['mobile/{services,stores}/**'], rules: forbid(serverCode, navigation, userInterface) },
  {
    files: ['mobile/**/*.test.{js,jsx}', 'mobile/testing/**', 'mobile/**/__mocks__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'no-restricted-imports': 'off' },
  },
]);
