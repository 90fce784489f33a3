import { afterAll, beforeAll } from 'vitest';
import { actorsOf } from '../support/actors';
import { createSite } from '../support/builtServer';
import { startNginx } from './nginx';

/** Gives a test file two built servers behind nginx. Its actors call through nginx, over TLS. */
export function useCluster() {
  const cluster = {
    site: undefined,
    servers: [],
    nginx: undefined,
    url: '',
    db: undefined,
  };

  beforeAll(async () => {
    const site = await createSite({ TRUST_PROXY: '127.0.0.1' });
    Object.assign(cluster, { site, db: site.db });
    cluster.servers = await Promise.all([
      site.startServer(),
      site.startServer(),
    ]);
    cluster.nginx = await startNginx(cluster.servers);
    cluster.url = cluster.nginx.url;
  });

  afterAll(async () => {
    await cluster.nginx?.stop();
    await cluster.site?.close();
  });

  return Object.assign(cluster, actorsOf(cluster));
}
