const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  services: ['domain'],
  db: ['services', 'domain'],
  hooks: ['db', 'services', 'domain', 'theme'],
  components: ['hooks', 'services', 'domain', 'theme'],
  features: ['components', 'hooks', 'db', 'services', 'domain', 'theme', 'navigation/routes.ts'],
  navigation: ['features', 'components', 'hooks', 'db', 'services', 'domain', 'theme'],
  device: ['components', 'hooks', 'services', 'domain', 'theme'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Modal', 'Alert'],
    message: 'Native dialogs draw above the lock screen. Use Sheet or ConfirmationSheet.',
  },
  ...['@expo/vector-icons', 'date-fns', 'victory-native'].map((name) => ({
    name,
    message: 'The package root adds every export to the bundle. Import one module by its path.',
  })),
];
const NETWORK_MESSAGE = 'Only src/device/analyticsTransport.ts may use the network.';
const NETWORK_IMPORTS = ['axios', 'expo/fetch'].map((name) => ({ name, message: NETWORK_MESSAGE }));
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', '__DEV__'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './bench', './e2e'] },
            { target: './src/App.tsx', from: './src/device' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: [...RESTRICTED_IMPORTS, ...NETWORK_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Stand-ins belong in dev/.' })),
      ],
    },
  },
  {
    files: ['src/device/analyticsTransport.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Use a color token from src/theme.',
        },
      ],
    },
  },
]);
