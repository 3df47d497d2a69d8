import next from 'next';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { migrate } from './lib/db/migrate';

process.env.NEXT_TELEMETRY_DISABLED = '1';
const port = Number(process.env.PORT ?? 3000);
await migrate();
const app = next({
  dev: process.env.NODE_ENV === 'development',
  dir: fileURLToPath(new URL('..', import.meta.url)),
  port,
});
await app.prepare();
createServer(app.getRequestHandler()).listen(port);
