import pg from 'pg';
import { log } from '../log';
import { processWide } from '../process-wide';

/** The pool, or a client inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

function openPool(): pg.Pool {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) {
    throw new Error('Set DATABASE_URL, such as postgres://user:password@localhost:5432/miradouro.');
  }
  const opened = new pg.Pool({
    connectionString,
    max: 8,
    connectionTimeoutMillis: 5000,
    // Compiling a query can take seconds, far longer than any of ours runs without it.
    options: '-c jit=off',
  });
  opened.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'));
  // A client that is in use reports a lost connection through its next query.
  opened.on('connect', (client) => client.on('error', () => undefined));
  return opened;
}

export function pool(): pg.Pool {
  return processWide('pool', openPool);
}

export async function transaction<T>(work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
  const client = await pool().connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when it broke in the middle of a statement.
    client.release(true);
    throw error;
  }
}
