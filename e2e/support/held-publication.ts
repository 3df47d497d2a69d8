import { expect } from '@playwright/test';
import pg from 'pg';

export async function queryDatabase(databaseUrl: string, sql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(sql).finally(() => client.end());
  return rows;
}

/** Stops the next publication after it has written its values and before it commits. */
export async function holdNextPublication(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin; lock table catalog_state in share mode');
  const writers = () =>
    queryDatabase(
      databaseUrl,
      `select application_name from pg_stat_activity
       where datname = current_database() and wait_event = 'relation'`,
    );
  return {
    /** Waits until one is held, and gives the `PGAPPNAME` of the process that is making it. */
    publisher: async () => {
      await expect.poll(writers, { timeout: 60_000 }).toHaveLength(1);
      return (await writers())[0].application_name;
    },
    letGo: () => client.end(),
  };
}
