import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE_FILES = ['{apps,packages}/*/src/**/*.{ts,tsx}', '{dev,bench}/**/*.{ts,tsx}'];

// Imports run one way: dev, test and bench -> apps -> packages.
const IMPORT_ZONES = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: ['./apps/mobile', './packages/design'] },
  { target: './packages/contracts', from: './packages/design' },
  { target: './dev', from: ['./test', './bench'] },
  { target: './apps/mobile/src/assistant', from: './apps/mobile/src/chat', except: ['./index.ts'] },
  // The subdirectories of infrastructure, except config and encryption, import these files.
  {
    target: './apps/server/src/infrastructure/*.ts',
    from: './apps/server/src/infrastructure/!(config|encryption)/**/*.ts',
  },
];

// Every source directory with several subdirectories lists them here. A subdirectory imports only
// the siblings that are listed before it.
const IMPORT_ORDERS = {
  'packages/contracts/src':
    'common account auth attachments teams discovery chat assistant receipts computers errors',
  'packages/design/src': 'theme content controls layout feedback sheets',

  'apps/server/src': 'infrastructure domains cli',
  'apps/server/src/infrastructure':
    'encryption config database ai file-store audit rate-limits mail http realtime jobs',
  'apps/server/src/domains':
    'account auth attachments teams discovery chat assistant receipts computers',
  'apps/server/src/domains/chat': 'messages unread-mail',
  'apps/server/src/domains/computers':
    'providers notices alerts history usage reservations actions schedules polling links',
  'apps/server/src/domains/computers/providers': 'digitalocean ec2 hetzner proxmox wardroom',
  'apps/server/src/cli': 'key-rotation operator',

  'apps/mobile/src': `state native api i18n database services shell notifications
    auth attachments account discovery chat assistant teams receipts computers
    screens modules navigation`,
  'apps/mobile/src/account': 'app-lock devices personal-data profile settings',
  'apps/mobile/src/assistant': 'markdown messages tasks',
  'apps/mobile/src/attachments': 'content picker viewer',
  'apps/mobile/src/chat': `engine notifications system messages preferences composer
    list search groups info conversation`,
  'apps/mobile/src/chat/groups': 'contacts info',
  'apps/mobile/src/computers':
    'link usage chart reservations actions activity alerts schedules conversation list detail',
  'apps/mobile/src/database': 'chat receipts',
  'apps/mobile/src/discovery': 'list person requests contact-link discover',
  'apps/mobile/src/native/phone': 'specs files media security views',
  'apps/mobile/src/receipts': 'sync scan review export list',
  'apps/mobile/src/receipts/review': 'fields line-items',
  'apps/mobile/src/teams': 'invites detail',
};

const ORDER_ZONES = Object.entries(IMPORT_ORDERS).flatMap(([parentDirectory, order]) => {
  const directories = order.split(/\s+/).map(name => `./${parentDirectory}/${name}`);
  return directories.slice(0, -1).map((target, index) => ({
    target,
    from: directories.slice(index + 1),
    message: 'It is against IMPORT_ORDERS in eslint.config.js.',
  }));
});

// Node and Chromium have these APIs, so no test fails on them. Hermes and React Native lack them,
// or, as with URL, implement only a part.
const HERMES_MESSAGE = 'It is missing or incomplete on the phone.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'localStorage',
  'process',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'window',
];
const HERMES_MISSING_PROPERTIES = [
  { object: 'AbortSignal' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  // zod and luxon implement these with the APIs above.
  { object: 'z', property: 'url' },
  { object: 'DateTime', property: 'utc' },
  { property: 'toRelative' },
  { property: 'toRelativeCalendar' },
  { property: 'toHuman' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '.data',
    'test-results',
    'apps/mobile/{ios,android,vendor}',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['apps/mobile/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...IMPORT_ZONES, ...ORDER_ZONES] }],
    },
  },
  {
    files: ['{apps/mobile,packages/design,dev/preview}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{apps/mobile,packages/*}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
);
