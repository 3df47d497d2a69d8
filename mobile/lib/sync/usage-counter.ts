import {
  USAGE_LIMITS,
  usageSchema,
  type Usage,
  type UsageAction,
} from '@miradouro/domain/api/usage';
import type { Api } from '../api/client';
import { refusalStatus } from '../api/http';
import type { Clock } from '../clock';
import { SETTINGS } from '../settings/settings';
import type { StoredSpec, StoredValues } from '../storage/stored-value';

const BATCH_DELAY = 30_000;

type Counts = Usage['counts'];

const UNSENT: StoredSpec<Counts> = {
  key: 'usage',
  version: 1,
  schema: usageSchema.shape.counts,
  initial: [],
};

export interface UsageCounter {
  record: (indicatorId: string, action: UsageAction) => void;
  send: () => Promise<void>;
}

/** Adds up equal entries, within what the server takes in one call. */
function total(counts: Counts): Counts {
  const totals = new Map<string, Counts[number]>();
  for (const entry of counts) {
    const key = `${entry.action} ${entry.indicatorId}`;
    const count = Math.min(entry.count + (totals.get(key)?.count ?? 0), USAGE_LIMITS.count);
    totals.set(key, { ...entry, count });
  }
  return [...totals.values()].slice(0, USAGE_LIMITS.entries);
}

export function createUsageCounter(
  api: Api,
  values: StoredValues,
  clock: Clock,
  maySend: () => boolean,
): UsageCounter {
  const settings = values.open(SETTINGS).store;
  const unsent = values.open(UNSENT);
  let cancelBatch: (() => void) | null = null;

  function add(counts: Counts): void {
    if (settings.getState().shareUsage) void unsent.update((held) => total([...held, ...counts]));
  }

  async function send(): Promise<void> {
    cancelBatch?.();
    cancelBatch = null;
    const counts = unsent.store.getState();
    if (counts.length === 0 || !maySend()) return;
    // Taken off the disk first, so that neither another tab nor the next launch repeats them.
    await unsent.update(() => []);
    await api.sendUsage({ counts }, { attempts: 1 }).catch((error: unknown) => {
      if (refusalStatus(error) === null) add(counts);
    });
  }

  settings.subscribe(({ shareUsage }) => {
    if (!shareUsage) void unsent.update(() => []);
  });

  return {
    send,
    record: (indicatorId, action) => {
      add([{ indicatorId, action, count: 1 }]);
      cancelBatch ??= clock.after(BATCH_DELAY, () => void send());
    },
  };
}
