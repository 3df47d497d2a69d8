import { formatNumber } from '@miradouro/domain/figures/format';
import { textOf } from '@miradouro/domain/language';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/ui/button';
import { Notice } from '../../../../components/ui/notice';
import { useViewer } from '../../../../components/viewer';
import { commonWords } from '../../../../components/words';
import { findSlips } from '../../../../lib/publishing/slips';
import type { ListedSeries } from '../../../../lib/sources/series-preview';
import { LatestFigure, ReadFigure, TargetFigure } from './figures';
import type { SeriesPick } from './pick';
import { matchingWords } from './words';

const POWERS = [0, 3, 6, -3, -6];

interface PickedRowProps {
  series: ListedSeries;
  pick: SeriesPick;
  onPower: (power: number) => void;
  onRemove: () => void;
}

function isOutOfScale(
  { recent }: ListedSeries,
  { power, target: { headline } }: SeriesPick,
): boolean {
  const read = recent.findLast(({ value }) => value !== null);
  if (!read || !headline.latestPeriod) return false;
  const figure = { period: headline.latestPeriod, status: 'final' } as const;
  const value = Number(read.value) * 10 ** power;
  return findSlips([{ ...figure, value: headline.latestValue }], [{ ...figure, value }]).length > 0;
}

/** A series beside its indicator, each with its latest figure and its unit. */
export function PickedRow({ series, pick, onPower, onRemove }: PickedRowProps): ReactNode {
  const { language } = useViewer();
  const words = matchingWords[language];
  const [latest, name] = [series.recent.at(-1), series.name || words.unnamed];
  const factor = (power: number): string =>
    power === 0
      ? words.asIs
      : `${power > 0 ? '×' : '÷'} ${formatNumber(10 ** Math.abs(power), 0, language)}`;
  return (
    <li className="flex flex-col gap-3 px-4 py-3">
      <div className="grid grid-cols-[minmax(0,1fr)] items-center gap-x-5 gap-y-2 md:grid-cols-[minmax(0,1fr)_auto_minmax(0,1fr)_auto]">
        <div>
          <p className="eyebrow">{words.series}</p>
          <p className="font-semibold">{name}</p>
          <LatestFigure period={latest?.period ?? ''} unit={series.unit || words.noUnit}>
            {latest && <ReadFigure figure={latest} />}
          </LatestFigure>
          {series.title && <p className="text-xs text-muted">{series.title}</p>}
        </div>
        <select
          aria-label={`${words.conversion}: ${name}`}
          value={pick.power}
          onChange={(event) => onPower(Number(event.target.value))}
          className="control w-auto max-w-full justify-self-start rounded-sheet"
        >
          {POWERS.map((power) => (
            <option key={power} value={power}>
              {factor(power)}
            </option>
          ))}
        </select>
        <div>
          <p className="eyebrow">{pick.target.toCreate ? words.newIndicator : words.indicator}</p>
          <p className="font-semibold">{textOf(pick.target, 'name', language)}</p>
          <TargetFigure target={pick.target} />
        </div>
        <Button
          variant="quiet"
          className="justify-self-start px-3"
          aria-label={`${commonWords[language].remove}: ${name}`}
          onClick={onRemove}
        >
          <X />
          <span className="md:hidden">{commonWords[language].remove}</span>
        </Button>
      </div>
      {isOutOfScale(series, pick) && <Notice problem>{words.outOfScale}</Notice>}
    </li>
  );
}
