import { migrate } from '@miradouro/server/lib/db/migrate';
import { pool } from '@miradouro/server/lib/db/pool';
import { parseArgs } from 'node:util';
import { loadSample } from './sample/load';
import { PLACES } from './sample/region';
import { seedLogins } from './seed-logins';

const { values } = parseArgs({ options: { copies: { type: 'string', default: '1' } } });
const copies = Number(values.copies);
if (!/^\d+$/.test(values.copies) || copies > PLACES.length) {
  console.error(`--copies takes a whole number from 0 to ${PLACES.length}.`);
  process.exit(1);
}

await migrate();
// The version stays at 1 until something is published.
const published = await pool().query('select from catalog_state where version > 1');
if (copies > 0 && published.rowCount === 0) await loadSample(new Date(), copies);
await seedLogins();
await pool().end();
