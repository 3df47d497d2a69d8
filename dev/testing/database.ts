import { migrate } from '@miradouro/server/lib/db/migrate';
import { pool } from '@miradouro/server/lib/db/pool';
import { beforeAll, vi } from 'vitest';
import { createThrowawayDatabase } from '../postgres';

/** Points the server's pool at an empty, migrated database for the length of a test file. */
export function withTestDatabase(): void {
  beforeAll(async () => {
    const database = await createThrowawayDatabase();
    vi.stubEnv('DATABASE_URL', database.url);
    await migrate();
    return async () => {
      await pool().end();
      vi.unstubAllEnvs();
      await database.drop();
    };
  });
}
