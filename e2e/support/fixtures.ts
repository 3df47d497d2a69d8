import { test as base } from '@playwright/test';
import { openSite, type Site } from '../../dev/testing/site';

export { expect } from '@playwright/test';

async function provideSite(provide: (site: Site) => Promise<void>, env = {}) {
  const site = await openSite({ template: process.env.TEMPLATE_DATABASE, env });
  await provide(site);
  await site.close();
}

/** For tests that leave the published data as it is. They share a production server. */
export const test = base.extend<object, { site: Site }>({
  site: [({}, provide) => provideSite(provide), { scope: 'worker' }],
  baseURL: ({ site }, provide) => provide(site.origin),
});

/** For tests that publish, or need other settings. Each gets a server and a database of its own. */
export const isolatedTest = base.extend<{ site: Site; serverEnv: Record<string, string> }>({
  serverEnv: [{}, { option: true }],
  site: ({ serverEnv }, provide) => provideSite(provide, serverEnv),
  baseURL: ({ site }, provide) => provide(site.origin),
});
