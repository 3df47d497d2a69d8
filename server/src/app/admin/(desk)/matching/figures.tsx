import { formatValue } from '@miradouro/domain/figures/format';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { unitOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { useViewer, useWords } from '../../../../components/viewer';
import type { ReadObservation } from '../../../../lib/readers/reading';
import { indicatorWords } from '../indicators/words';
import type { Target } from './pick';

/** A figure with an unknown sign shows only that sign. */
export function ReadFigure({
  figure: { value, status, flag },
}: {
  figure: ReadObservation;
}): ReactNode {
  const { language } = useViewer();
  if (!status) return `${flag} ?`;
  const decimals = Math.min(value?.split('.')[1]?.length ?? 0, 4);
  const { text, marker } = formatValue(
    { value: value === null ? null : Number(value), status },
    decimals,
    language,
  );
  return `${text} ${marker}`.trim();
}

export function LatestFigure({
  period,
  unit,
  children,
}: {
  period: string;
  unit: string;
  children: ReactNode;
}): ReactNode {
  const { language } = useViewer();
  const { noFigures } = useWords(indicatorWords);
  return (
    <span className="block text-sm">
      {period && <span className="font-semibold tabular-nums">{children} </span>}
      {unit.replace(
        /10\^(\d)\b/,
        (_, zeros: string) =>
          formatValue({ value: 10 ** Number(zeros), status: 'final' }, 0, language).text,
      )}
      <span className="text-muted"> · {period ? formatPeriod(period, language) : noFigures}</span>
    </span>
  );
}

export function TargetFigure({ target }: { target: Target }): ReactNode {
  const { language } = useViewer();
  const { latestValue: value, latestStatus: status, latestPeriod } = target.headline;
  const { text, marker } = formatValue({ value, status }, target.decimals, language);
  return (
    <LatestFigure period={latestPeriod} unit={unitOf(target, language)}>
      {`${text} ${marker}`.trim()}
    </LatestFigure>
  );
}
