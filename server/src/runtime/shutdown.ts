import type { Server } from 'node:http';
import { log } from '../lib/log';

const REQUEST_GRACE_MS = 10_000;
const DEADLINE_MS = 20_000;

/** Takes no more requests, and lets those under way finish. */
export async function drain(server: Server): Promise<void> {
  // A kept-alive connection that was busy when the server closed would stay open afterwards.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), REQUEST_GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Runs `stop` on the first SIGTERM or SIGINT, and then ends the process. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  void signalled.then(async (signal) => {
    log.info({ signal }, 'stopping');
    setTimeout(() => {
      log.error('gave up waiting for a clean stop');
      process.exit(1);
    }, DEADLINE_MS);
    await stop();
    log.info('stopped');
    process.exit(0);
  });
}
