import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const product = ['index.tsx', 'app/**', 'src/**', 'core/**', 'server/**'];
const unitTests = ['**/*.test.{ts,tsx}'];

const importDirection = [
  { target: ['index.tsx', 'app', 'src', 'core', 'server'], from: ['dev', 'test', 'tools'] },
  { target: ['index.tsx', 'app', 'src', 'core'], from: 'server' },
  { target: ['src', 'core', 'server'], from: 'app' },
  { target: ['core', 'server'], from: 'src' },
].map((zone) => ({ ...zone, message: 'Imports run app → src → core ← server.' }));

const barrels = [
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: "Import each icon from 'lucide-react-native/icons/<name>': the barrel adds 240 KB.",
  },
  {
    regex: '^@expo-google-fonts/[^/]+$',
    message: 'Import each weight from its own path: the barrel bundles them all.',
  },
];

const impureModules = {
  regex: '^(node:|react|expo)',
  message: 'Core is pure: no I/O and no React.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '.wireit/',
    'test-results/',
    '**/expo-env.d.ts',
  ]),
  typescript.strict,
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from dev/ instead of branching.' },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: barrels }],
      // TypeScript checks these, and each would parse every imported package again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: product,
    ignores: unitTests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importDirection },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: unitTests,
    rules: { 'no-restricted-imports': ['error', { patterns: [impureModules] }] },
  },
  {
    // A fixture that needs no other must still destructure its first argument.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    // Metro, Babel, Tailwind and Jest load their configs as CommonJS.
    files: ['**/*.config{,.base}.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
