import { createThrowawayDatabase } from '../../dev/postgres';
import { DEV_AUTH_SECRET } from '../../dev/logins';
import { runScript } from '../../dev/scripts';

/** Loads the sample once. Each test site starts from a copy. */
export default async function prepareSample() {
  const database = await createThrowawayDatabase();
  await runScript('dev/seed.ts', [], {
    env: { DATABASE_URL: database.url, AUTH_SECRET: DEV_AUTH_SECRET },
  });
  process.env.TEMPLATE_DATABASE = database.name;
  return database.drop;
}
