import pg from 'pg';
import { unavailable } from '../http/problem';
import { log } from '../log';
import { pool } from './pool';

// A short queue keeps a flood of public calls from delaying an embargo or the desk.
const MAX_WAITING = 200;
// Shorter than the app's own timeout, so that it hears the 503.
const DEADLINE_MS = 10_000;
// Connection, read-only standby, missing database, deadlock, resources, not ready, shutdown.
const PASSING_STATES = /^(08|25006|3D|40|53|55|57|58)/;

function isPassing(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_STATES.test(error.code ?? '');
  // Sockets and the driver throw plain errors. A TypeError or the like is a fault of ours.
  return error instanceof Error && ['Error', 'AggregateError'].includes(error.name);
}

/** Turns a database that is away or does not answer into a 503. */
export async function withinDeadline<T>(queries: Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(unavailable()), DEADLINE_MS);
  });
  try {
    return await Promise.race([queries, deadline]);
  } catch (error) {
    if (!isPassing(error)) throw error;
    log.debug({ err: error }, 'query refused');
    throw unavailable();
  } finally {
    clearTimeout(timer);
  }
}

/** Runs a public call's queries, or refuses with a 503 when the database is away or overloaded. */
export async function promptly<T>(queries: () => Promise<T>): Promise<T> {
  if (pool().waitingCount >= MAX_WAITING) throw unavailable();
  return withinDeadline(queries());
}
