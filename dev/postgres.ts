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
      reason = (error as Error).message;
      continue;
    }
    return work(client, address).finally(() => client.end());
  }
  throw new Error(`${NO_SERVER} (${reason})`);
}

/** Creates the database unless it exists, and returns its address. */
export function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  return withServer(async (client, address) => {
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)}
         template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
      );
    }
    const url = new URL(address);
    url.pathname = name;
    return url.href;
  });
}

export interface ThrowawayDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createThrowawayDatabase(template?: string): Promise<ThrowawayDatabase> {
  const name = `miradouro_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name, template),
    drop: async () => {
      await withServer((client) => client.query(`drop database if exists ${name} with (force)`));
    },
  };
}
