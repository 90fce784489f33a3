import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';
import { worklets } from './worklets';

// The libraries ship `.web` twins of their native files. The app has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.json'].map(type => platform + type),
);

// Several React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Builds the phone app's own source for a browser. */
export function appConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('..', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../../.cache/vite', import.meta.url)),
    appType: 'mpa',
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define: {
      __DEV__: String(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      global: 'globalThis',
    },
    oxc: { jsx: { runtime: 'automatic', development: false } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    plugins: [worklets()],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [worklets()],
      },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}
