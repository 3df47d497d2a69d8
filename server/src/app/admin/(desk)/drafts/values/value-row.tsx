'use client';

import type { Observation } from '@miradouro/domain/api/observations';
import { formatPeriod, periodicityOf } from '@miradouro/domain/figures/period';
import { statusWords } from '@miradouro/domain/figures/status';
import { figureWords } from '@miradouro/domain/figures/words';
import { X } from 'lucide-react';
import { useId, useState, type ReactNode } from 'react';
import { Field, TextField } from '../../../../../components/form/fields';
import { Button } from '../../../../../components/ui/button';
import { useViewer } from '../../../../../components/viewer';
import { hasNumber, TYPED_STATUSES, type TypedValue } from '../../../../../lib/desk/typed-value';
import { spellFigure } from '../../../../../lib/desk/unrounded';
import type { IndicatorRecord } from '../../../../../lib/publishing/structure';
import { parsePeriod } from '../../../../../lib/readers/periods';
import { valueWords } from './words';

export interface PublishedSeries {
  indicator: IndicatorRecord;
  observations: Observation[];
}

interface ValueRowProps {
  series: PublishedSeries;
  defaultPeriod: string;
  autoFocus: boolean;
  onRemove: () => void;
}

export function ValueRow({ series, defaultPeriod, autoFocus, onRemove }: ValueRowProps): ReactNode {
  const { indicator, observations } = series;
  const { language } = useViewer();
  const [words, figures] = [valueWords[language], figureWords[language]];
  const key = useId();
  const [periodText, setPeriodText] = useState(defaultPeriod);
  const period = parsePeriod(periodText.trim());
  const current = observations.find((row) => row.period === period);
  const latest = observations.find((row) => row.period === indicator.latestPeriod);
  // Until staff choose, these follow what is published, so that a new number changes nothing else.
  const [status = (current ?? latest)?.status ?? 'final', setStatus] =
    useState<TypedValue['status']>();
  const [isBreak = current?.break ?? false, setIsBreak] = useState<boolean>();

  const spell = (figure: Observation): string => spellFigure(figure, indicator.decimals, language);
  const context = current
    ? [words.published(spell(current))]
    : [
        words.newPeriod,
        latest && words.latest(formatPeriod(latest.period, language), spell(latest)),
      ];
  const fits = period && periodicityOf(period) === indicator.periodicity;
  const statusNames = { ...statusWords[language], withdrawn: words.withdrawn };

  return (
    <div role="group" aria-labelledby={`${key}-context`} className="flex flex-col gap-1.5">
      <input type="hidden" name={`${key}.indicatorId`} value={indicator.id} />
      <div className="flex flex-wrap items-start gap-x-4">
        <div className="grid min-w-0 flex-1 basis-120 grid-cols-[repeat(auto-fit,minmax(min(8rem,100%),1fr))] gap-3">
          <TextField
            name={`${key}.period`}
            label={figures.period}
            value={periodText}
            autoFocus={autoFocus}
            onChange={({ target }) => setPeriodText(target.value)}
          />
          <TextField
            name={`${key}.value`}
            label={figures.value}
            disabled={!hasNumber(status)}
            className="control tabular-nums disabled:border-hairline disabled:text-transparent"
          />
          <Field name={`${key}.status`} label={words.status}>
            {(control) => (
              <select
                {...control}
                value={status}
                onChange={({ target }) => setStatus(TYPED_STATUSES[target.selectedIndex])}
              >
                {TYPED_STATUSES.map((name) => (
                  <option key={name} value={name}>
                    {statusNames[name]}
                  </option>
                ))}
              </select>
            )}
          </Field>
        </div>
        <div className="flex max-w-full items-center gap-2 md:pt-6.5">
          <label className="flex min-h-11 items-center gap-2 text-sm">
            <input
              type="checkbox"
              name={`${key}.break`}
              checked={isBreak}
              onChange={({ target }) => setIsBreak(target.checked)}
              className="size-4.5 shrink-0 accent-accent"
            />
            {words.break}
          </label>
          <Button
            variant="quiet"
            aria-label={words.removeRow}
            title={words.removeRow}
            className="px-0"
            onClick={onRemove}
          >
            <X />
          </Button>
        </div>
      </div>
      <p id={`${key}-context`} aria-live="polite" className="text-sm text-muted tabular-nums">
        {fits && [formatPeriod(period, language), ...context].filter(Boolean).join(' · ')}
      </p>
    </div>
  );
}
