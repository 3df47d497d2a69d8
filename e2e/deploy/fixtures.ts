import { test as base } from '@playwright/test';
import { startNginx } from '../../dev/testing/nginx';
import { startServer } from '../../dev/testing/site';
import { publishFromOutside, SMALL_REGION } from '../../dev/testing/small-region';
import { startCluster } from './cluster';

export { expect } from '@playwright/test';

/** Two server processes behind nginx, on a PostgreSQL server of their own. */
export const test = base.extend({
  cluster: async ({}, provide) => {
    const cluster = await startCluster();
    await provide(cluster);
    await cluster.remove();
  },
  servers: async ({ cluster }, provide) => {
    const env = { HOST: '127.0.0.1', TRUSTED_PROXIES: '127.0.0.1' };
    const servers = await Promise.all(
      ['0', '1'].map((PGAPPNAME) => startServer(cluster.url, { ...env, PGAPPNAME })),
    );
    await publishFromOutside(cluster.url, SMALL_REGION);
    await provide(servers);
    await Promise.all(servers.map((server) => server.stop()));
  },
  proxy: async ({ servers }, provide) => {
    const proxy = await startNginx(servers.map(({ origin }) => origin));
    await provide(proxy);
    await proxy.stop();
  },
});
