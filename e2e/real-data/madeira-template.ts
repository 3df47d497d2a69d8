import { createThrowawayDatabase } from '../../dev/postgres';
import { runScript } from '../../dev/scripts';
import { realDataPath } from '../../dev/testing/real-data';

/** Imports the real series once. Each test site starts from a copy. */
export default async function prepareMadeira() {
  const database = await createThrowawayDatabase();
  await runScript('server/src/cli/data.ts', ['import', realDataPath('madeira')], {
    env: { DATABASE_URL: database.url },
  });
  process.env.TEMPLATE_DATABASE = database.name;
  return database.drop;
}
