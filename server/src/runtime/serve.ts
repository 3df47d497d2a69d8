import next from 'next';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { migrate } from '../lib/db/migrate';
import { pool } from '../lib/db/pool';
import { log } from '../lib/log';
import { publicStore } from '../lib/public/store';
import type { Settings } from '../lib/settings';
import { appLinks } from './app-links';
import { ChangeStream } from './change-stream';
import { startJobs } from './jobs';
import { router } from './router';
import { drain, stopOnSignal } from './shutdown';
import { webBuild } from './web-build';

const NEXT_PROJECT = fileURLToPath(new URL('../..', import.meta.url));
const WEB_BUILD = fileURLToPath(new URL('../../../mobile/dist/web', import.meta.url));

// Longer than a proxy keeps an idle connection, so that the proxy is the one to close it.
const KEEP_ALIVE_MS = 75_000;
// When one process stops, all of its readers come to the others at once.
const BACKLOG = 4096;

async function reachDatabase(): Promise<void> {
  await pool()
    .query('select')
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`The database at DATABASE_URL did not let us in: ${message || code}.`);
    });
}

export async function serve(settings: Settings): Promise<void> {
  const { PORT, HOST, TRUSTED_PROXIES } = settings;
  await reachDatabase();
  await migrate();
  const dev = process.env.NODE_ENV === 'development';
  // Next.js takes over its server's upgrade requests for live reload, and never answers an HTTP
  // client that offers HTTP/2 that way. In production it is given a server that nobody calls.
  const httpServer = dev ? undefined : createServer();
  const app = next({ dev, dir: NEXT_PROJECT, port: PORT, httpServer });
  await app.prepare();
  const stopJobs = await startJobs();

  const { catalog } = await publicStore().current();
  const changes = new ChangeStream(catalog.catalogVersion);
  const stopWatching = publicStore().watch((change) => {
    changes.announce(change);
    log.info({ version: change.catalogVersion, items: change.items.length }, 'catalog changed');
  });

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    router(
      {
        next: app.getRequestHandler(),
        webApp: webBuild(WEB_BUILD),
        changes: (_request, response) => changes.open(response),
        wellKnown: appLinks(settings),
      },
      TRUSTED_PROXIES,
    ),
  );
  await once(server.listen({ port: PORT, host: HOST, backlog: BACKLOG }), 'listening');
  log.info({ port: PORT }, 'listening');

  stopOnSignal(async () => {
    changes.close();
    await Promise.all([drain(server), stopJobs()]);
    await Promise.all([stopWatching(), app.close()]);
    await pool().end();
  });
}
