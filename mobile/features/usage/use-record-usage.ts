import { useData } from '../../lib/data-context';
import type { UsageCounter } from '../../lib/sync/usage-counter';

/** Counts an opening or an export, anonymously, unless that is switched off in Settings. */
export function useRecordUsage(): UsageCounter['record'] {
  return useData().usage.record;
}
