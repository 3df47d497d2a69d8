import { setTimeout as sleep } from 'node:timers/promises';
import { pool } from '../db/pool';
import { onlyRow } from '../db/sql';
import { Throttled } from './download';

const LONGEST_WAIT_SECONDS = 10;

const TAKE_TURN = `
  insert into source_hosts as h values ($1, clock_timestamp() + make_interval(secs => $2))
  on conflict (host) do update set next_call_at = excluded.next_call_at
  where h.next_call_at <= clock_timestamp()`;

const WAIT = `
  select extract(epoch from next_call_at - clock_timestamp())::float8 as seconds
  from source_hosts where host = $1`;

/** Spaces out the calls that all server processes make to a host. */
export async function awaitTurn(host: string, secondsBetweenCalls: number): Promise<void> {
  while ((await pool().query(TAKE_TURN, [host, secondsBetweenCalls])).rowCount === 0) {
    const { seconds } = onlyRow(await pool().query<{ seconds: number }>(WAIT, [host]));
    if (seconds > LONGEST_WAIT_SECONDS) throw new Throttled(host, seconds);
    await sleep(Math.max(seconds * 1000, 1));
  }
}

export async function restHost(host: string, seconds: number): Promise<void> {
  await pool().query(
    `update source_hosts
     set next_call_at = greatest(next_call_at, now() + make_interval(secs => $2)) where host = $1`,
    [host, seconds],
  );
}
