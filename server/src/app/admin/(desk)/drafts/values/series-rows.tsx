'use client';

import { shiftPeriod } from '@miradouro/domain/figures/period';
import { textOf, unitOf } from '@miradouro/domain/language';
import { ChartLine, Plus } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { Notice } from '../../../../../components/ui/notice';
import { useViewer, useWords } from '../../../../../components/viewer';
import { commonWords } from '../../../../../components/words';
import type { Named } from '../../../../../lib/desk/catalogue';
import { ValueRow, type PublishedSeries } from './value-row';
import { valueWords } from './words';

function ValueRows({
  series,
  isCorrection,
}: {
  series: PublishedSeries;
  isCorrection: boolean;
}): ReactNode {
  const words = useWords(valueWords);
  const [steps, setSteps] = useState([0]);
  const addButton = useRef<HTMLButtonElement>(null);
  const { latestPeriod } = series.indicator;
  // Corrections go back from the latest period, and new values go on from it.
  const periodAt = (step: number): string =>
    latestPeriod && shiftPeriod(latestPeriod, isCorrection ? -step : step + 1);

  function remove(step: number): void {
    setSteps(steps.filter((other) => other !== step));
    addButton.current?.focus();
  }

  return (
    <>
      {steps.map((step) => (
        <ValueRow
          key={step}
          series={series}
          defaultPeriod={periodAt(step)}
          autoFocus={step > 0}
          onRemove={() => remove(step)}
        />
      ))}
      <Button
        ref={addButton}
        variant="quiet"
        className="-m-2 self-start"
        onClick={() => setSteps([...steps, (steps.at(-1) ?? -1) + 1])}
      >
        <Plus />
        {words.addRow}
      </Button>
    </>
  );
}

/** The rows typed for one indicator, once its published series has arrived. */
export function SeriesRows({
  named,
  isCorrection,
}: {
  named: Named;
  isCorrection: boolean;
}): ReactNode {
  const { language } = useViewer();
  const [words, common] = [valueWords[language], commonWords[language]];
  const [series, setSeries] = useState<PublishedSeries | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (series !== 'loading') return;
    fetch(`/admin/drafts/values/series?indicator=${named.id}`)
      .then((response) => response.json())
      .then(setSeries, () => setSeries('failed'));
  }, [named.id, series]);

  const isLoaded = typeof series === 'object';
  const unit = isLoaded && (
    <span className="text-sm text-muted">{unitOf(series.indicator, language)}</span>
  );
  return (
    <Card title={textOf(named, 'name', language)} icon={ChartLine} aside={unit} padded>
      {isLoaded && <ValueRows series={series} isCorrection={isCorrection} />}
      {series === 'loading' && (
        <div
          role="status"
          aria-label={common.loading}
          className="h-32 animate-pulse rounded-card bg-raised"
        />
      )}
      {series === 'failed' && (
        <Notice problem>
          {common.unreachable}
          <Button variant="quiet" className="self-start" onClick={() => setSeries('loading')}>
            {words.retry}
          </Button>
        </Notice>
      )}
    </Card>
  );
}
