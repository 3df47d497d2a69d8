import { pool } from '../db/pool';
import { onlyRow } from '../db/sql';
import { changeCatalog, type Change } from './gate';
import { publishDue } from './publish-due';

// Enough for all but a very large change to finish.
const GRACE_MS = 750;

// No embargo can be set or moved while the gate is held, so one look is enough.
const NEXT_EMBARGO = `
  select pg_backend_pid() as pid,
    extract(epoch from min(due_at) - clock_timestamp())::float8 * 1000 as wait
  from embargoes where state = 'scheduled' and due_at < clock_timestamp() + interval '1 day'`;

/**
 * Passes the gate with work that may take long. If an embargo ends meanwhile, the work is undone
 * and starts again after it.
 */
export async function changeGivingWay<T>(
  work: (change: Change) => Promise<T>,
  backdatedTo?: Date,
): Promise<T> {
  let interruption: Promise<unknown> | undefined;

  async function interruptible(change: Change): Promise<T> {
    const { pid, wait } = onlyRow(
      await change.db.query<{ pid: number; wait: number | null }>(NEXT_EMBARGO),
    );
    if (wait === null) return work(change);
    const interrupt = (): void => {
      interruption = Promise.allSettled([pool().query('select pg_terminate_backend($1)', [pid])]);
    };
    const timer = setTimeout(interrupt, Math.max(wait, 0) + GRACE_MS);
    const result = await work(change).finally(() => clearTimeout(timer));
    // A commit on a connection that is being ended might or might not happen.
    if (interruption) throw new Error('An embargo has ended.');
    return result;
  }

  try {
    return await changeCatalog(interruptible, backdatedTo);
  } catch (error) {
    if (!interruption) throw error;
    await interruption;
    await publishDue();
    return changeGivingWay(work, backdatedTo);
  }
}
