import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A directory of src/ imports only from its own row and the rows below it. */
const LAYERS = [
  ['adapters'],
  ['app'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['features'],
  ['theme', 'i18n', 'assets'],
];
const LAYERS_WITH_ROUTE_TYPES = ['screens', 'components', 'hooks'];

const JEST_FILES = ['**/*.test.{ts,tsx}'];
const TEST_FILES = [...JEST_FILES, 'e2e/**/*.{spec,screenshots,bench}.ts'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx', '.js'];

const layerZones = LAYERS.flatMap((row, rowIndex) =>
  row.flatMap((layer) =>
    LAYERS.slice(0, rowIndex)
      .flat()
      .map((higherLayer) => ({
        target: `./src/${layer}`,
        from: `./src/${higherLayer}`,
        except:
          higherLayer === 'navigation' && LAYERS_WITH_ROUTE_TYPES.includes(layer)
            ? ['./routes.ts']
            : [],
        message: `src/${layer} must not import from src/${higherLayer}, which is a higher layer.`,
      })),
  ),
);

const releaseZones = [
  {
    target: ['./index.js', './src', './functions'],
    from: ['./dev', './e2e', './scripts'],
    message: 'Released code must not import development code.',
  },
  {
    target: './src',
    from: './functions',
    message: 'The app must not import server code; share it through src/features.',
  },
  {
    target: './functions',
    from: './src',
    except: ['./features', './i18n/locales', './assets'],
    message: 'The functions import only src/features, src/i18n/locales and src/assets.',
  },
];

const restrictedAppImports = [
  {
    regex: '^dayjs/(esm/)?plugin/timezone',
    message: 'The timezone plugin gives wrong times on Hermes; use utcOffset().',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'The index loads every icon; import lucide-react-native/icons/<name>.',
  },
];

const restrictedFeatureImports = {
  regex: '^(react($|[-/])|@react-|firebase)',
  message: 'src/features holds pure rules, without React, React Native or Firebase.',
};

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'vendor/',
    'build/',
    'functions/lib/',
    'dev/functions/lib/',
    'src/assets/generated/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: SOURCE_EXTENSIONS })],
    },
    rules: {
      eqeqeq: 'error',
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // react-query names `void` as a type argument for a mutation without variables.
      '@typescript-eslint/no-invalid-void-type': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...releaseZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: restrictedAppImports }] },
  },
  {
    files: ['src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...restrictedAppImports, restrictedFeatureImports] },
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] },
      ],
    },
  },
  {
    // Playwright's fixtures are not React hooks, and must destructure their first parameter.
    files: ['e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
