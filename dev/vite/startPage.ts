import {
  createServer,
  mergeConfig,
  type InlineConfig,
  type Plugin,
} from 'vite';
import { appConfig } from './appConfig';

/** Serves the dev page and the app on Vite's usual port, or the next free one. */
export async function startPage(plugins: Plugin[]) {
  const config: InlineConfig = {
    plugins,
    server: {
      host: '127.0.0.1',
      warmup: { clientFiles: ['browser/main.tsx'] },
    },
  };
  const vite = await createServer(
    mergeConfig(appConfig('development'), config),
  );
  await vite.listen();
  return { url: vite.resolvedUrls?.local[0], close: () => vite.close() };
}
