import { ESLint } from 'eslint';
import { intlMissingFromHermes } from '../dev/missingIntl.js';

// React Native's own ESLint preset also admits `window`, `document` and `navigator`.
const providedByReactNative = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'FileReader',
  'FormData',
  'URLSearchParams',
  'XMLHttpRequest',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'require',
  'setInterval',
  'setTimeout',
];

/** Each place where these files use a global that a phone lacks. */
export async function missingGlobals(files) {
  const eslint = new ESLint({
    useEslintrc: false,
    allowInlineConfig: false,
    baseConfig: {
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module', lib: ['es2022'] },
      env: { es2022: true },
      globals: Object.fromEntries(
        providedByReactNative.map(name => [name, 'readonly']),
      ),
      rules: {
        'no-undef': ['error', { typeof: true }],
        'no-restricted-properties': [
          'error',
          ...intlMissingFromHermes.map(property => ({
            object: 'Intl',
            property,
          })),
        ],
      },
    },
  });
  const results = await eslint.lintFiles(files);
  return results.flatMap(({ filePath, messages }) =>
    messages.map(({ line, message }) => `${filePath}:${line}: ${message}`),
  );
}
