import { readdirSync } from 'node:fs';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';

// A feature imports only from lower tiers.
const APP_FEATURE_TIERS = [
  ['auth', 'playback', 'annotations', 'fields', 'transfers'],
  ['changes', 'guides'],
  ['approvals', 'comments', 'folders', 'versions'],
  ['compare', 'captions'],
  ['player', 'browser', 'connection'],
  [
    'shares',
    'share-viewer',
    'projects',
    'scripting',
    'search',
    'notifications',
    'members',
    'account',
  ],
];

const SERVER_FEATURE_TIERS = [
  ['access', 'users'],
  ['activity'],
  ['writing', 'health', 'appLinks'],
  ['captions'],
  ['workspaces', 'folders', 'media', 'versions', 'decisions'],
  ['members', 'fields', 'projects', 'collections'],
  ['auth', 'apiKeys', 'assets', 'items', 'search'],
  ['downloads', 'uploads', 'trash', 'shares'],
  ['attachments', 'exports', 'pages', 'comparisons', 'guests', 'stacks'],
  ['comments', 'account', 'logos', 'engagement'],
  ['assetLists', 'notes', 'notifications', 'activityLog', 'retention', 'usage'],
  ['approvals', 'changeFeed'],
  ['live', 'webhooks', 'restore'],
];

/** Every feature may also import `sharedFile` from any other. */
function listFeatureZones(directory, tiers, sharedFile) {
  const features = readdirSync(new URL(directory, import.meta.url), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  const sharedPaths = sharedFile
    ? features.map(feature => `${feature}/${sharedFile}`)
    : [];
  return features.map(feature => {
    const tierIndex = tiers.findIndex(tier => tier.includes(feature));
    if (tierIndex < 0) {
      throw new Error(
        `${directory}/${feature} has no tier in eslint.config.js`,
      );
    }
    return {
      target: `${directory}/${feature}`,
      from: directory,
      except: [feature, ...tiers.slice(0, tierIndex).flat(), ...sharedPaths],
    };
  });
}

const appFeatureZones = listFeatureZones('src/features', APP_FEATURE_TIERS);

// Tables are the one database schema, whose foreign keys and joins run in every direction.
const serverFeatureZones = listFeatureZones(
  'server/src/features',
  SERVER_FEATURE_TIERS,
  'tables.ts',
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
    target: ['server/src/platform', 'server/src/media'],
    from: 'server/src/features',
  },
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
        { zones: [...layerZones, ...appFeatureZones, ...serverFeatureZones] },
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
        {
          name: 'react-native',
          importNames: ['StatusBar'],
          message: 'It has no effect on iOS. Use src/shared/ui/statusBar.ts.',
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
    files: ['server/src/**/*.ts'],
    ignores: ['server/src/features/access/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name="kind"]:matches([object.name="viewer"], [object.property.name="viewer"])',
          message:
            'Only access/ reads viewer.kind. Use access.role, a permission or viewer.share.',
        },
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
