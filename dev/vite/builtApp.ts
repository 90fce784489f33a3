import { fileURLToPath } from 'node:url';
import { build, mergeConfig, preview } from 'vite';
import { appConfig } from './appConfig';
import { phoneNetwork } from './phoneNetwork';

const input = fileURLToPath(new URL('../browser/index.html', import.meta.url));

/** A production build that keeps its names, for stack traces and profiles. */
export async function buildApp(outDir: string): Promise<void> {
  await build(
    mergeConfig(appConfig('production'), {
      logLevel: 'error',
      build: {
        outDir,
        target: 'esnext',
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: { input },
      },
    }),
  );
}

export function serveApp(outDir: string, apiUrl: () => string) {
  return preview({
    configFile: false,
    appType: 'mpa',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
    plugins: [phoneNetwork(apiUrl)],
  });
}
