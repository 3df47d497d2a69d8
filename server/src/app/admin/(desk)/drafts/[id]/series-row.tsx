'use client';

import { formatValue } from '@miradouro/domain/figures/format';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { textOf, unitOf } from '@miradouro/domain/language';
import { ChevronDown } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Pill } from '../../../../../components/ui/pill';
import { useHydrated } from '../../../../../components/use-hydrated';
import { useViewer } from '../../../../../components/viewer';
import type { SeriesReview } from '../../../../../lib/desk/draft-review';
import { SeriesDetail } from './series-detail';
import { previewWords } from './words';

const OUTCOMES = ['new', 'revised', 'conflict', 'unchanged'] as const;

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
      <span className="block text-sm text-muted">{[series.id, ...counts].join(' · ')}</span>
    </span>
  );
  const newest = series.changes.at(-1)?.drafted;
  if (!newest) return <li className="px-4 py-3">{heading}</li>;

  const { text, marker } = formatValue(newest, series.decimals, language);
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
          <span className="block max-w-full sm:min-w-44 sm:text-right">
            <span className="block font-semibold tabular-nums">
              {text} <span className="text-sm font-normal text-muted">{marker}</span>
            </span>{' '}
            <span className="block text-sm text-muted">{`${unitOf(series, language)} · ${formatPeriod(newest.period, language)}`}</span>
          </span>
        </span>
        <ChevronDown className={`size-4 shrink-0 text-muted ${isOpen ? 'rotate-180' : ''}`} />
      </button>
      {isOpen && <SeriesDetail series={series} editableId={editableId} />}
    </li>
  );
}
