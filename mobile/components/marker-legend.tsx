import type { Indicator } from '@miradouro/domain/api/catalog';
import { spacing } from '@miradouro/domain/design/tokens';
import { STATUS_MARKERS, STATUSES, statusWords } from '@miradouro/domain/figures/status';
import type { ReactNode } from 'react';
import { useWords } from '../lib/i18n/language';
import { dotted } from './dotted';
import { Text } from './text';

/** Explains the markers on these indicators' latest values, if they have any. */
export function MarkerLegend({ indicators }: { indicators: readonly Indicator[] }): ReactNode {
  const meanings = useWords(statusWords);
  const entries = STATUSES.filter(
    (status) =>
      status !== 'final' && indicators.some(({ latestStatus }) => latestStatus === status),
  ).map((status) => `${STATUS_MARKERS[status]}\u00a0${meanings[status]}`);
  if (entries.length === 0) return null;
  return (
    <Text variant="caption" tone="muted" style={{ paddingHorizontal: spacing.xs }}>
      {dotted(...entries)}
    </Text>
  );
}
