import type { PoolClient } from 'pg';
import { transaction } from '../db/pool';
import { onlyRow } from '../db/sql';
import { refuse } from '../problems';
import { followClock } from './follow-clock';

/** A transaction that has the catalog and the drafts to itself. */
export interface Change {
  readonly db: PoolClient;
  /** The time that the change is stamped with. In milliseconds, it is the next version. */
  readonly at: Date;
  /** By the database's clock. This alone decides whether a time has come. */
  readonly now: Date;
  /** Set by whatever alters something that the public can see. Only then does the version rise. */
  isPublic: boolean;
}

export function versionOf({ at }: Change): string {
  return String(at.getTime());
}

/** Lets a transaction sort and join a million rows in memory. */
export async function prepareForBulk(db: PoolClient): Promise<void> {
  await db.query(`set local work_mem = '64MB'`);
}

async function begin(db: PoolClient, backdatedTo?: Date): Promise<Change> {
  const { version } = onlyRow(
    await db.query<{ version: string }>('select version from catalog_state for update'),
  );
  // Read after the lock is won, which can take a while.
  const { now } = onlyRow(await db.query<{ now: Date }>('select clock_timestamp() as now'));
  const earliest = new Date(Number(version) + 1);
  if (backdatedTo && (backdatedTo < earliest || backdatedTo > now)) {
    refuse({
      en: 'A publication time must be in the past, and after that of the last publication.',
      pt: 'A hora de publicação tem de ser passada e posterior à da última publicação.',
    });
  }
  await prepareForBulk(db);
  return { db, now, at: backdatedTo ?? (now < earliest ? earliest : now), isPublic: false };
}

/** The one gate for every write to the catalog or to a draft: all of it happens, or none. */
export function changeCatalog<T>(
  work: (change: Change) => Promise<T>,
  backdatedTo?: Date,
): Promise<T> {
  return transaction(async (db) => {
    const change = await begin(db, backdatedTo);
    const result = await work(change);
    if (change.isPublic) {
      await followClock(change);
      await db.query('update catalog_state set version = $1', [versionOf(change)]);
      await db.query(`select pg_notify('catalog_changed', $1)`, [versionOf(change)]);
    }
    return result;
  });
}
