import getPort from 'get-port';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_AUTH_SECRET } from '../logins';
import { createThrowawayDatabase } from '../postgres';
import { runScript, type Script } from '../scripts';

export interface ServerProcess {
  origin: string;
  process: Script;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts the production build, as `npm start` does, and waits until it is healthy. */
export async function startServer(
  databaseUrl: string,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const port = env.PORT ?? String(await getPort());
  const origin = `http://127.0.0.1:${port}`;
  const server = runScript('server/src/main.ts', [], {
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      PORT: port,
      PUBLIC_URL: origin,
      AUTH_SECRET: DEV_AUTH_SECRET,
      ...env,
    },
    reject: false,
  });
  const isHealthy = (): Promise<boolean> =>
    fetch(`${origin}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (server.exitCode !== null) throw new Error(`The server stopped:\n${(await server).all}`);
    await sleep(100);
  }
  return {
    origin,
    process: server,
    stop: async (signal = 'SIGTERM') => {
      server.kill(signal);
      await server;
    },
  };
}

export interface Site {
  origin: string;
  databaseUrl: string;
  server: ServerProcess;
  /** Runs `npm run data -- …` on this site's database. */
  data: (...args: string[]) => Script;
  /** Imports files given as name and content. */
  importFiles: (files: Record<string, string>) => Promise<void>;
  close: () => Promise<void>;
}

/** A production server on a throwaway database, which is empty or a copy of `template`. */
export async function openSite(
  options: { template?: string; env?: Record<string, string> } = {},
): Promise<Site> {
  const database = await createThrowawayDatabase(options.template);
  const server = await startServer(database.url, options.env);
  const data = (...args: string[]): Script =>
    runScript('server/src/cli/data.ts', args, { env: { DATABASE_URL: database.url } });
  return {
    origin: server.origin,
    databaseUrl: database.url,
    server,
    data,
    importFiles: async (files) => {
      const folder = await mkdtemp(join(tmpdir(), 'miradouro-'));
      for (const [name, content] of Object.entries(files))
        await writeFile(join(folder, name), content);
      await data('import', folder).finally(() => rm(folder, { recursive: true }));
    },
    close: async () => {
      await server.stop();
      await database.drop();
    },
  };
}
