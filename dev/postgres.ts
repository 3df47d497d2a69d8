import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SERVER =
  'No PostgreSQL server let us in. Start one, or set DATABASE_URL to a login that may create ' +
  'databases, such as postgres://user:password@localhost:5432/postgres.';

// Installers differ in the role that they create.
const LOCAL_SERVERS = [userInfo().username, 'postgres'].map(
  (role) => `postgres://${encodeURIComponent(role)}@127.0.0.1:5432/postgres`,
);

async function withServer<T>(work: (client: pg.Client, address: string) => Promise<T>): Promise<T> {
  let reason = '';
  for (const address of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : LOCAL_SERVERS) {
    const client = new pg.Client({ connectionString: address, connectionTimeoutMillis: 10_000 });
    try {
      await client.connect();
    } catch (error) {
      const { message, code = '' } = error as NodeJS.ErrnoException;
      reason = message || code;
      // After a refused password the socket stays open, and would keep the process alive.
      await client.end();
      continue;
    }
    return work(client, address).finally(() => client.end());
  }
  throw new Error(`${NO_SERVER} (${reason})`);
}

/** Fails, saying what to set, unless a server lets us in and lets us create databases. */
export function checkPostgres(): Promise<void> {
  return withServer(async (client) => {
    const able = await client.query(
      'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
    );
    if (able.rowCount === 0) throw new Error(`${NO_SERVER} (This login may not create them.)`);
  });
}

function addressOf(name: string, server: string): string {
  return Object.assign(new URL(server), { pathname: name }).href;
}

function createDatabase(name: string, template = 'template0'): Promise<string> {
  return withServer(async (client, address) => {
    await client.query(`create database ${name} template ${template} encoding 'UTF8'`);
    return addressOf(name, address);
  });
}

async function dropDatabase(name: string): Promise<void> {
  await withServer((client) => client.query(`drop database if exists ${name} with (force)`));
}

/** Gives a database's address. A new one takes its name only once `fill` has finished with it. */
export function ensureDatabase(
  name: string,
  fill: (address: string) => Promise<unknown>,
): Promise<string> {
  return withServer(async (client, address) => {
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount === 0) {
      const unfinished = `${name}_unfinished`;
      await dropDatabase(unfinished);
      await fill(await createDatabase(unfinished));
      await client.query(`alter database ${unfinished} rename to ${name}`);
    }
    return addressOf(name, address);
  });
}

export interface ThrowawayDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createThrowawayDatabase(template?: string): Promise<ThrowawayDatabase> {
  const name = `miradouro_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await createDatabase(name, template), drop: () => dropDatabase(name) };
}
