import { once } from 'node:events';
import { appendFile, cp } from 'node:fs/promises';
import { createServer, get } from 'node:http';
import { buildServiceWorker } from '../mobile/scripts/build-service-worker.mts';
import { webBuild } from '../server/src/runtime/web-build';
import { expect, test } from './support/fixtures';
import { install } from './support/offline';

test("the worker keeps the app's files, and nothing of the server's", async ({ page, context }) => {
  await install(page, '/');
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  for (const address of ['/api/releases', '/admin', '/i/population', '/robots.txt']) {
    expect((await page.goto(address)).fromServiceWorker(), address).toBe(false);
  }
  expect((await page.goto('/search?q=1.5')).fromServiceWorker()).toBe(true);
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => /^\/(api|admin|i)(\/|$)/.test(path))).toEqual([]);
  expect(cached).toContainEqual(expect.stringMatching(/\.(ttf|woff2)$/));
});

test('a new release arrives by itself, but not over typed text', async ({ page, site }, info) => {
  async function release(name) {
    const folder = info.outputPath(name);
    const filter = (path) => !/\.(br|gz)$/.test(path);
    await cp('mobile/dist/web', folder, { recursive: true, filter });
    await appendFile(`${folder}/index.html`, `<meta name="release" content="${name}">`);
    await buildServiceWorker(folder);
    return webBuild(folder);
  }
  let serveFile = await release('first');
  const server = createServer((request, response) => {
    if (!request.url.startsWith('/api/')) return serveFile(request, response);
    const call = get(site.origin + request.url, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    call.on('error', () => response.destroy());
    response.on('close', () => call.destroy());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const setHidden = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  const isWaiting = () =>
    page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);
  const running = page.locator('meta[name=release]');

  await install(page, `http://127.0.0.1:${server.address().port}/search`);
  await page.getByRole('searchbox').pressSequentially('wine');
  serveFile = await release('second');
  await setHidden(false);
  await setHidden(true);
  await expect.poll(isWaiting).toBe(true);
  await expect(page.getByRole('searchbox')).toHaveValue('wine');
  await expect(running).toHaveAttribute('content', 'first');

  await page.getByRole('searchbox').clear();
  await setHidden(true);
  await expect(running).toHaveAttribute('content', 'second');
  server.close().closeAllConnections();
});
