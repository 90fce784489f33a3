const tooling = ['dev', 'test', 'bench'];
const views = ['screens', 'navigation', 'components'];

/** Forbids relative imports that reach into the given top-level folders. */
function keepOut(files, folders, packages = []) {
  const prefixes = ['.', '..', '../..', '../../..', '../../../..'];
  const group = [...tooling, ...folders].flatMap(folder =>
    prefixes.map(prefix => `${prefix}/${folder}`),
  );
  const message = 'Imports go one way: see docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...group, ...packages], message }] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', '.cache/', 'android/', 'ios/'],
  rules: {
    // `void` marks a promise that is left to run on purpose.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['server/**', '.ci/**', ...tooling.map(folder => `${folder}/**`)],
      env: { node: true, es2022: true },
    },
    {
      files: ['test/**'],
      // `useServer` and its kin register test hooks, not React's.
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    keepOut(['./index.js', 'phone/**'], ['server', 'screens', 'store', 'api']),
    keepOut(
      ['./*.ts', './*.tsx', 'navigation/**', 'screens/**'],
      ['server', 'phone'],
    ),
    keepOut(['components/**'], ['server', 'phone', 'screens', 'navigation']),
    keepOut(['store/**'], ['server', 'phone', ...views]),
    keepOut(['api/**'], ['server', 'phone', 'store', ...views]),
    keepOut(
      ['device/**', 'i18n/**'],
      ['server', 'phone', 'store', 'api', ...views],
    ),
    keepOut(['server/**'], ['phone', 'store', 'api', 'device', ...views]),
    keepOut(
      ['domain/**'],
      ['server', 'store', 'api', 'device', ...views],
      ['node:*', 'react', 'react-native'],
    ),
  ],
};
