import { readdirSync } from 'node:fs';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

interface Zone {
  target: string | string[];
  from: string | string[];
  except?: string[];
}

const entriesOf = (folder: string, but: string[] = []): string[] =>
  readdirSync(new URL(folder, import.meta.url))
    .filter((name) => !but.includes(name))
    .map((name) => `${folder}/${name}`);

/**
 * Features meet only at `index.ts`, or at `on-demand.ts` for what a browser need not load at first.
 * Supporting folders never import a feature.
 */
function layersOf(source: string, composers: string[]): Zone[] {
  const features = entriesOf(`${source}/features`, ['index.ts']);
  return [
    { target: entriesOf(source, ['features', ...composers]), from: `${source}/features` },
    ...features.map((feature) => ({
      target: features.filter((other) => other !== feature),
      from: feature,
      except: ['./index.ts', './on-demand.ts'],
    })),
  ];
}

const zones: Zone[] = [
  { target: 'packages/core', from: ['packages/gateways', 'apps'] },
  { target: 'packages/gateways', from: 'apps' },
  { target: 'apps/server', from: 'apps/mobile' },
  { target: 'apps/mobile', from: ['apps/server', 'packages/gateways'] },
  { target: entriesOf('apps/server/src', ['cli']), from: 'apps/server/dev' },
  ...layersOf('apps/server/src', ['backup', 'cli', 'server.ts']),
  ...layersOf('apps/mobile/src', ['app']),
];

const deviceModules = [
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-haptic-feedback',
];

const barePressables = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  name,
  importNames: [
    'Button',
    'Pressable',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Use @/ui/pressable, which makes a double tap one press.',
}));

const shakenLibraries = [
  '@hookform/resolvers/standard-schema',
  '@tanstack/react-query',
  'es-hangul',
  'ky',
  'react-hook-form',
  'virtua',
  'xstate',
  'zod',
].map((name) => ({
  name,
  message: 'Import it from its file in a shaken folder, or browsers load it twice.',
}));

export default defineConfig(
  {
    ignores: ['**/dist', '**/.cache', '**/.expo', '**/expo-env.d.ts', 'apps/mobile/{android,ios}'],
  },
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: zones.filter(({ target }) => target.length > 0) },
      ],
    },
  },
  {
    files: ['packages/core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*'] }] },
  },
  {
    // Hermes lacks these, and apps/mobile/hermes.d.ts cannot leave them out.
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'AsyncDisposableStack',
        'Atomics',
        'DisposableStack',
        'Float16Array',
        'SharedArrayBuffer',
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
        },
      ],
    },
  },
  { files: ['apps/mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/platform/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: deviceModules, paths: barePressables }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: ['**/shaken/*', '**/*.test.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: shakenLibraries }] },
  },
  {
    files: ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      'import-x/no-restricted-paths': 'off',
    },
  },
  {
    // JavaScript declares its types in JSDoc, and Detox is not installed here.
    files: ['**/*.{js,cjs,mjs}', 'e2e/detox/**'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
