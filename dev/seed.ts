import { migrate } from '@miradouro/server/lib/db/migrate';
import { pool } from '@miradouro/server/lib/db/pool';

await migrate();
await pool().end();
