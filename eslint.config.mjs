import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./|\\./)+(${directories.join('|')})(/|$)`,
    message:
      'Imports point one way: screens, then components, hooks and store, then services, then db and platform, then domain.',
  };
}

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/|^node:',
  message: 'The app cannot use development code or Node.',
};
const INDEX_MODULES = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles all of an index.',
};
const DEVICE_CODE = {
  // expo-font, expo-image, expo-splash-screen and expo-status-bar only draw, and work in every entry point.
  regex:
    '^expo-(?!(font|image|splash-screen|status-bar)$)|^@react-native-(community|google-signin)/|^react-native-(cloud-storage|zip-archive)|^\\..*/device/',
  message: 'Only src/platform/device uses a device library. Take the capability from Dependencies.',
};
const SQL = { regex: '^drizzle-orm', allowTypeImports: true, message: 'SQL lives in src/db.' };
const REACT = {
  regex: '^(react|react-native|zustand|@tanstack/react-query)(/|$)',
  allowTypeImports: true,
  message: 'This layer runs without React.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'store'];

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, INDEX_MODULES, ...patterns] },
      ],
    },
  };
}

const PHONE_ONLY_SYNTAX = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'The app has no web branch: hand in a stand-in.',
  },
  {
    selector: "MemberExpression[object.name='Alert']",
    message: 'A native alert draws above App Lock: use a sheet.',
  },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours come from src/constants/theme.ts.',
};

export default defineConfig(
  globalIgnores([
    '.cache',
    '**/.expo',
    '**/android',
    '**/ios',
    'coverage',
    'dist',
    'playwright-report',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'no-warning-comments': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'localStorage', 'window'],
      'no-restricted-syntax': ['error', ...PHONE_ONLY_SYNTAX, COLOR_LITERAL],
    },
  },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
  restrictImports('src/**/*.{ts,tsx}', [DEVICE_CODE, SQL]),
  restrictImports('src/components/**/*.{ts,tsx}', [DEVICE_CODE, SQL, forbidDirectories(['screens'])]),
  restrictImports('src/{hooks,store}/**/*.{ts,tsx}', [DEVICE_CODE, SQL, forbidDirectories(['screens'])]),
  restrictImports('src/services/**/*.{ts,tsx}', [DEVICE_CODE, SQL, REACT, forbidDirectories(UI_LAYERS)]),
  restrictImports('src/db/**/*.{ts,tsx}', [
    DEVICE_CODE,
    REACT,
    forbidDirectories([...UI_LAYERS, 'services']),
  ]),
  restrictImports('src/platform/*.{ts,tsx}', [
    DEVICE_CODE,
    SQL,
    REACT,
    forbidDirectories([...UI_LAYERS, 'services', 'db']),
  ]),
  restrictImports('src/platform/device/**/*.{ts,tsx}', [
    SQL,
    forbidDirectories(['screens', 'services', 'db']),
  ]),
  restrictImports('src/{domain,constants}/**/*.{ts,tsx}', [
    DEVICE_CODE,
    SQL,
    REACT,
    forbidDirectories([...UI_LAYERS, 'services', 'db', 'platform']),
  ]),
  {
    // React Navigation's types are extended through an empty interface in a global namespace.
    files: ['src/navigation/routes.ts'],
    rules: { '@typescript-eslint/no-empty-object-type': 'off', '@typescript-eslint/no-namespace': 'off' },
  },
  {
    files: TEST_FILES,
    // A `jest.mock` factory cannot use imports, and a failed assertion in a test only fails that test.
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
