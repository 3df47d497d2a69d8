import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Queryable } from './pool';

export interface RateLimit {
  name: string;
  calls: number;
  seconds: number;
}

function limiter(db: Queryable, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.calls,
    duration: limit.seconds,
  });
}

function storedKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

/**
 * Counts a call against a limit that all server processes share.
 * Gives 0 when it may go ahead, or else the seconds to wait.
 */
export async function countCall(db: Queryable, limit: RateLimit, key: string): Promise<number> {
  try {
    await limiter(db, limit).consume(storedKey(key));
    return 0;
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
  }
}

export async function forgetCalls(db: Queryable, limit: RateLimit, key: string): Promise<void> {
  await limiter(db, limit).delete(storedKey(key));
}

export async function forgetExpiredCounts(db: Queryable): Promise<void> {
  await db.query('delete from rate_limits where expire < $1', [Date.now()]);
}
