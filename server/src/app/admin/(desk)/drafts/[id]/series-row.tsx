'use client';

import type { Observation } from '@miradouro/domain/api/observations';
import { formatValue } from '@miradouro/domain/figures/format';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { textOf, unitOf } from '@miradouro/domain/language';
import { ArrowRight, ChevronDown } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Pill } from '../../../../../components/ui/pill';
import { useHydrated } from '../../../../../components/use-hydrated';
import { useViewer } from '../../../../../components/viewer';
import type { SeriesReview } from '../../../../../lib/desk/draft-review';
import { SeriesDetail } from './series-detail';
import { previewWords } from './words';

const OUTCOMES = ['new', 'revised', 'conflict', 'unchanged'] as const;

function Figure({ figure, decimals }: { figure: Observation; decimals: number }): ReactNode {
  const { language } = useViewer();
  const { text, marker } = formatValue(figure, decimals, language);
  return (
    <span className="block tabular-nums md:min-w-22 md:text-right">
      {text} <span className="text-sm font-normal text-muted">{marker}</span>{' '}
      <span className="block text-sm font-normal text-muted">
        {formatPeriod(figure.period, language)}
      </span>
    </span>
  );
}

interface SeriesRowProps {
  series: SeriesReview;
  /** The draft's ID, while it can be edited. */
  editableId?: number;
  startsOpen: boolean;
}

/** One line with the newest figure. It opens to the chart and every change. */
export function SeriesRow({ series, editableId, startsOpen }: SeriesRowProps): ReactNode {
  const { language } = useViewer();
  const words = previewWords[language];
  const hydrated = useHydrated();
  const [isOpen = startsOpen, setIsOpen] = useState<boolean>();
  const counts = OUTCOMES.filter((name) => series.counts[name] > 0).map(
    (name) => `${words.counts[name]}: ${series.counts[name]}`,
  );
  const heading = (
    <span className="block min-w-0 flex-1 basis-64">
      <span className="block font-semibold">{textOf(series, 'name', language)}</span>{' '}
      <span className="block text-sm text-muted">
        {[series.id, unitOf(series, language), ...counts].join(' · ')}
      </span>
    </span>
  );
  const newest = series.changes.at(-1)?.drafted;
  if (!newest) return <li className="px-4 py-3">{heading}</li>;

  // The figure that it replaces or, for a new period, follows.
  const earlier = series.before.findLast(
    ({ period, value }) => period <= newest.period && value !== null,
  );
  return (
    <li>
      <button
        type="button"
        aria-expanded={isOpen}
        disabled={!hydrated}
        onClick={() => setIsOpen(!isOpen)}
        className="flex w-full cursor-pointer items-center gap-3 px-4 py-3 text-left -outline-offset-2 hover:bg-raised/50"
      >
        <span className="flex min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-2">
          {heading}
          {series.concerns.map((concern) => (
            <Pill key={concern} tone={concern === 'correction' ? 'waiting' : 'bad'}>
              {words.concerns[concern]}
            </Pill>
          ))}
          {earlier && (
            <span className="text-muted max-md:hidden">
              <Figure figure={earlier} decimals={series.decimals} />
            </span>
          )}
          {earlier && <ArrowRight className="size-4 text-muted max-md:hidden" />}
          <span className="max-w-full font-semibold">
            <Figure figure={newest} decimals={series.decimals} />
          </span>
        </span>
        <ChevronDown className={`size-4 shrink-0 text-muted ${isOpen ? 'rotate-180' : ''}`} />
      </button>
      {isOpen && <SeriesDetail series={series} editableId={editableId} />}
    </li>
  );
}
