import { setTimeout as sleep } from 'node:timers/promises';
import { recordJobRun } from '../db/job-runs';
import { pool } from '../db/pool';
import { log } from '../log';
import { publishDue, timeUntilDue } from './publish-due';

// Another process may set an earlier time at any moment.
const LONGEST_WAIT_MS = 500;

/** Publishes what is due, and gives the time to wait before looking again. */
async function tick(): Promise<number> {
  const wait = await timeUntilDue();
  if (wait > 0) return Math.min(Math.ceil(wait), LONGEST_WAIT_MS);
  await publishDue();
  return 0;
}

async function reportFailure(reason: string): Promise<void> {
  log.error({ reason }, 'the embargo clock failed, and keeps trying');
  const message = {
    en: `The embargo clock failed, and keeps trying. ${reason}`,
    pt: `O relógio dos embargos falhou e continua a tentar. ${reason}`,
  };
  // The database may be what failed, and then the log has to do.
  await recordJobRun(pool(), {
    job: 'embargo',
    subject: '',
    startedAt: new Date(),
    outcome: 'failed',
    message,
  }).catch(() => undefined);
}

async function run(signal: AbortSignal): Promise<void> {
  let lastFailure = '';
  while (!signal.aborted) {
    let wait = LONGEST_WAIT_MS;
    try {
      wait = await tick();
      lastFailure = '';
    } catch (error) {
      const reason = String(error);
      if (reason !== lastFailure) await reportFailure(reason);
      lastFailure = reason;
    }
    await sleep(wait, undefined, { signal }).catch(() => undefined);
  }
}

/**
 * Ends embargoes on time, starting with those that ended while no server ran. It keeps no timetable
 * of its own, so a postponement needs no message. Gives a function that stops it.
 */
export function startEmbargoClock(): () => Promise<void> {
  const stopping = new AbortController();
  const running = run(stopping.signal);
  return () => {
    stopping.abort();
    return running;
  };
}
