import reactNativeConfig from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';

// A feature imports only from lower tiers.
const FEATURE_TIERS = [
  ['auth', 'playback', 'annotations', 'fields', 'transfers'],
  ['comments', 'folders', 'versions'],
  ['player', 'browser', 'connection'],
  [
    'shares',
    'share-viewer',
    'projects',
    'search',
    'notifications',
    'members',
    'account',
  ],
];

const featureZones = FEATURE_TIERS.flatMap((features, tierIndex) =>
  features.map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURE_TIERS.slice(0, tierIndex).flat()],
  })),
);

const APP_LAYERS = ['src/app', 'src/features', 'src/sync', 'src/shared'];

const layerZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: ['src/device', 'web', ...APP_LAYERS.slice(0, index)],
  })),
  { target: 'src/device', from: APP_LAYERS.slice(0, -1) },
  { target: ['src', 'web', 'domain'], from: 'server' },
  { target: ['server', 'domain'], from: ['src', 'web'] },
  {
    target: ['src', 'web', 'domain', 'server', 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'bench'],
  },
];

const MISSING_ON_HERMES = 'Hermes does not implement this.';

export default [
  {
    ignores: [
      'android',
      'ios',
      '**/dist',
      '.data',
      'test-results',
      'screenshots',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      curly: 'error',
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,web,domain,server}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    ignores: ['src/device/browser/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message:
            'Import date-fns/NAME: Metro would bundle the whole library.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'structuredClone',
          'TextDecoder',
          'window',
          'document',
        ].map(name => ({ name, message: MISSING_ON_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'Array.fromAsync',
          'AbortSignal.timeout',
          'AbortSignal.any',
          'Intl.RelativeTimeFormat',
          'Intl.ListFormat',
          'Intl.Segmenter',
          'Intl.DisplayNames',
          'Intl.Locale',
        ].map(name => {
          const [object, property] = name.split('.');
          return { object, property, message: MISSING_ON_HERMES };
        }),
      ],
    },
  },
  {
    files: ['test/**'],
    rules: {
      // Vitest and Playwright accept a message as the second argument of expect.
      'jest/valid-expect': ['error', { maxArgs: 2 }],
    },
  },
];
