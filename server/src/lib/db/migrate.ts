import { readdir, readFile } from 'node:fs/promises';
import { transaction } from './pool';

const MIGRATIONS = new URL('../../../migrations/', import.meta.url);

/** Applies the numbered SQL files that the database lacks. Safe from several processes at once. */
export async function migrate(): Promise<void> {
  const files = (await readdir(MIGRATIONS)).filter((file) => file.endsWith('.sql')).sort();
  await transaction(async (client) => {
    await client.query(`select pg_advisory_xact_lock(hashtext('miradouro.migrate'))`);
    await client.query(`create table if not exists migrations (
      name text primary key, applied_at timestamptz not null default now())`);
    const { rows } = await client.query<{ name: string }>('select name from migrations');
    const applied = new Set(rows.map(({ name }) => name));
    for (const file of files.filter((name) => !applied.has(name))) {
      await client.query(await readFile(new URL(file, MIGRATIONS), 'utf8'));
      await client.query('insert into migrations (name) values ($1)', [file]);
    }
  });
}
