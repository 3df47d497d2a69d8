import type { CatalogChange } from '@miradouro/domain/api/alerts';
import pLimit from 'p-limit';
import type { ChangeListener } from '../../lib/api/change-stream';
import type { CallOptions } from '../../lib/api/client';
import { refusalStatus } from '../../lib/api/http';
import type { Data } from '../../lib/data';
import type { ReceiveHandler } from '../../lib/push-gateway';
import { PUSH_ACCESS } from './preferences';
import { hasTopics, LOST_RECORD, REGISTRATION, type Registration } from './registration';

const UNKNOWN_DEVICE = 401;

/** The topics for which nothing has been missed, or null when something may have been. */
type CaughtUp = Registration['since'] | null;

async function deliver(
  data: Data,
  receive: ReceiveHandler,
  change: CatalogChange,
  caughtUp: CaughtUp,
): Promise<void> {
  const { store, update } = data.stored(REGISTRATION);
  const isAhead = ({ catalogVersion }: { catalogVersion: string }): boolean =>
    Number(catalogVersion) > store.getState().cursor;
  await receive(change.items.filter(isAhead));
  if (caughtUp !== store.getState().since || !isAhead(change)) return;
  await update((old) => ({ ...old, cursor: Number(change.catalogVersion) }));
}

/** Fetches and delivers what was published after the cursor. */
export async function collectMissed(
  data: Data,
  receive: ReceiveHandler,
  options: CallOptions,
): Promise<CaughtUp> {
  const { store, update } = data.stored(REGISTRATION);
  const registration = store.getState();
  const { pushToken } = data.stored(PUSH_ACCESS).store.getState();
  if (pushToken === null || !hasTopics(registration)) return registration.since;
  try {
    const missed = await data.api.alerts(String(registration.cursor), pushToken, options);
    await deliver(data, receive, missed, registration.since);
    return registration.since;
  } catch (error) {
    if (refusalStatus(error) === UNKNOWN_DEVICE) {
      await update((old) => ({ ...old, record: LOST_RECORD }));
    }
    return null;
  }
}

/** Delivers the stream's items while a theme is followed, after those missed before it connected. */
export function listenForAlerts(data: Data, receive: ReceiveHandler): () => void {
  const { store } = data.stored(REGISTRATION);
  const inTurn = pLimit(1);
  const listening = new AbortController();
  let caughtUp: CaughtUp = null;
  let leaveStream: (() => void) | undefined;

  async function catchUp(): Promise<void> {
    caughtUp = await collectMissed(data, receive, { signal: listening.signal });
  }

  // Joining counts as connecting, so new topics are caught up too.
  function rejoin(): void {
    const listener: ChangeListener = {
      onConnect: () => void inTurn(catchUp),
      onChange: (change) => void inTurn(() => deliver(data, receive, change, caughtUp)),
    };
    const leaveEarlier = leaveStream;
    leaveStream = hasTopics(store.getState()) ? data.changes.subscribe(listener) : undefined;
    leaveEarlier?.();
  }

  const stopWatching = store.subscribe((now, before) => now.since !== before.since && rejoin());
  rejoin();
  return () => {
    stopWatching();
    leaveStream?.();
    inTurn.clearQueue();
    listening.abort();
  };
}
