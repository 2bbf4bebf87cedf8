const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV_CODE = {
  group: ['@/dev/*', '@/tests/*', '@/scripts/*', '@date-fns/tz'],
  message: 'Product code must work without dev/, tests/, scripts/ and their packages.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB to the bundle.',
};
const ZOD_ROOT = {
  regex: '^zod$',
  message: 'Import zod/v3; the root entry bundles every locale, which adds 0.5 MB.',
};
const PARENT_DIRECTORY = { group: ['../*'], message: 'Use the @/ alias.' };
const DEVICE_LIBRARIES = {
  group: [
    '@/lib/device/*',
    '@/modules/*',
    '@react-native-google-signin/*',
    'react-native-ble-plx',
    'react-native-cloud-storage',
    'react-native-health',
    'react-native-health-connect',
    'react-native-mmkv',
  ],
  message: 'Only lib/device imports device libraries; other code receives them as AppServices.',
};
const REACT = {
  regex: '^(react|react-native|expo)($|[-/])|^zustand$',
  message: 'This layer runs without React and React Native.',
};
const ROUTES = { group: ['@/app/*'], message: 'Routes are the top layer.' };
const COMPONENTS = { group: ['@/components/*'], message: 'Only routes import components.' };
const HOOKS = { group: ['@/lib/hooks/*', '@/stores/*'], message: 'Hooks sit above this layer.' };
const LIB = { group: ['@/lib/*'], message: 'types/ and utils/ are the bottom layer.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_CODE, ICON_BARREL, ZOD_ROOT, PARENT_DIRECTORY, ROUTES, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'dist', 'coverage', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, and the rules parse every imported package to do the same.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      curly: ['error', 'multi-line'],
      'no-console': 'error',
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },

  // Import direction. For a file that matches several entries, the last one applies.
  restrictImports(['index.ts'], []),
  restrictImports(['app/**', 'components/**'], [DEVICE_LIBRARIES]),
  restrictImports(['lib/**'], [DEVICE_LIBRARIES, COMPONENTS, HOOKS, REACT]),
  restrictImports(['lib/hooks/**', 'lib/theme/**', 'stores/**'], [DEVICE_LIBRARIES, COMPONENTS]),
  restrictImports(['lib/device/**'], [COMPONENTS, HOOKS]),
  restrictImports(['types/**', 'utils/**'], [DEVICE_LIBRARIES, COMPONENTS, HOOKS, REACT, LIB]),
]);
