import type { IndicatorSeries, Presentation } from '@miradouro/domain/figures/presentation';
import type { Selection } from '@miradouro/domain/figures/selection';
import { summarise } from '@miradouro/domain/figures/summary';
import { useMemo, type ReactNode } from 'react';
import { FiguresTable } from '../chart/figures-table';
import { BelowFold } from './below-fold';
import { ChartCard } from './chart-card';
import { Passage } from './passage';
import { words } from './words';

interface FiguresProps {
  source: IndicatorSeries;
  presentation: Presentation;
  onSelect: (changes: Partial<Selection>) => void;
}

/** A series three ways: drawn, listed and in words. */
export function Figures(props: FiguresProps): ReactNode {
  const { source, presentation } = props;
  const { language } = presentation;
  const summary = useMemo(() => summarise(source, language), [source, language]);
  return (
    <>
      <ChartCard {...props} summary={summary} />
      <BelowFold>
        <FiguresTable presentation={presentation} />
        <Passage title={words[language].inWords} text={summary} />
      </BelowFold>
    </>
  );
}
