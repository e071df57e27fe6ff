const DEVELOPMENT_CODE = ['**/dev/**', '**/test/**'];

/** Forbids `files` to import from the given directories of src/, or from development code. */
const restrictImports = (files, directories, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...DEVELOPMENT_CODE,
          ...packages,
          ...directories.map(directory => `**/${directory}/**`),
        ],
      },
    ],
  },
});

const UI_DIRECTORIES = ['components', 'context', 'screens', 'stacks'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  rules: {
    // A habit's weekdays are a bitmask.
    'no-bitwise': 'off',
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: { browser: true, node: true },
    },
    { files: ['test/**'], env: { jest: true } },
    { files: ['scripts/**', '*.config.*'], env: { node: true } },
    restrictImports(['index.js'], []),
    restrictImports(['App.jsx', 'src/**'], ['services/phone']),
    restrictImports(
      ['src/components/**'],
      ['services/phone', 'effects', 'screens', 'stacks'],
    ),
    restrictImports(
      ['src/screens/**'],
      ['services/phone', 'effects', 'stacks'],
    ),
    restrictImports(['src/effects/**'], ['services/phone', ...UI_DIRECTORIES]),
    restrictImports(
      ['src/services/**'],
      ['store', 'effects', ...UI_DIRECTORIES],
    ),
    restrictImports(
      ['src/store/**'],
      ['services', 'effects', ...UI_DIRECTORIES],
      ['react*'],
    ),
    restrictImports(
      ['src/rules/**', 'src/utils/**'],
      ['services', 'store', 'effects', 'localization', ...UI_DIRECTORIES],
      ['react*'],
    ),
    {
      files: ['App.jsx', 'src/**'],
      excludedFiles: ['src/constants/theme.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
            message: 'Take colours from src/constants/theme.js.',
          },
        ],
      },
    },
  ],
};
