import { pool } from '../../../lib/db/pool';

export async function GET(): Promise<Response> {
  await pool().query('select 1');
  return Response.json({ status: 'ok' });
}
