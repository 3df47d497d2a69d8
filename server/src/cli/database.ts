import { userInfo } from 'node:os';
import type { Actor } from '../lib/db/audit';
import { migrate } from '../lib/db/migrate';
import { pool } from '../lib/db/pool';

/** Runs a command on the migrated database, in the name of the system's user. */
export async function withDatabase(work: (actor: Actor) => Promise<void>): Promise<void> {
  await pool()
    .query('select')
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`The database at DATABASE_URL did not let us in: ${message || code}.`);
    });
  try {
    await migrate();
    await work({ kind: 'command-line', name: userInfo().username });
  } finally {
    await pool().end();
  }
}
