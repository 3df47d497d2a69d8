import { checkPostgres } from './postgres';
import { chromiumOptions } from './testing/chromium';

// Says what is missing once, before `npm test` starts, and not in every test that needs it.
const checks = await Promise.allSettled([checkPostgres, chromiumOptions].map(async (run) => run()));
for (const check of checks) {
  if (check.status === 'fulfilled') continue;
  console.error((check.reason as Error).message);
  process.exitCode = 1;
}
