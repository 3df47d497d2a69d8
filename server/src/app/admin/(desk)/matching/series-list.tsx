import { formatNumber } from '@miradouro/domain/figures/format';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { Check, Table2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/ui/button';
import { Card } from '../../../../components/ui/card';
import { Row } from '../../../../components/ui/rows';
import { useViewer } from '../../../../components/viewer';
import type { ListedSeries } from '../../../../lib/sources/series-preview';
import { indicatorWords } from '../indicators/words';
import { ReadFigure } from './figures';
import { SearchList } from './search-list';
import { matchingWords } from './words';

interface SeriesListProps {
  series: ListedSeries[];
  pickedKeys: string[];
  onChoose: (series: ListedSeries) => void;
}

const searchText = ({ title, name, unit }: ListedSeries): string => `${title} ${name} ${unit}`;

export function SeriesList({ series, pickedKeys, onChoose }: SeriesListProps): ReactNode {
  const { language } = useViewer();
  const [words, { periodicities, noFigures }] = [matchingWords[language], indicatorWords[language]];
  const sharedTitle = series.every(({ title }) => title === series[0]?.title) && series[0]?.title;

  function describe({ title, unit, periodicity, firstPeriod }: ListedSeries): string {
    const extent = firstPeriod ? words.since(formatPeriod(firstPeriod, language)) : noFigures;
    return [!sharedTitle && title, unit, periodicities[periodicity], extent]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card title={words.found(formatNumber(series.length, 0, language))} icon={Table2}>
      {sharedTitle && <p className="px-4 pt-4 text-sm text-muted">{sharedTitle}</p>}
      <SearchList label={words.searchSeries} items={series} textOf={searchText}>
        {(one) => {
          const isPicked = pickedKeys.includes(one.key);
          const label = isPicked ? words.chosen : words.choose;
          return (
            <Row key={one.key} title={one.name || words.unnamed} detail={describe(one)}>
              <dl className="mr-2 flex flex-wrap gap-x-4">
                {one.recent.map((figure) => (
                  <div
                    key={figure.period}
                    className="min-w-16 text-right tabular-nums max-sm:text-left"
                  >
                    <dt className="text-xs text-muted">{formatPeriod(figure.period, language)}</dt>
                    <dd className="text-sm">
                      <ReadFigure figure={figure} />
                    </dd>
                  </div>
                ))}
              </dl>
              <Button
                variant={isPicked ? 'quiet' : 'secondary'}
                className="min-w-28"
                aria-label={`${label}: ${one.name}`}
                disabled={!one.firstPeriod}
                onClick={() => onChoose(one)}
              >
                {isPicked && <Check />}
                {label}
              </Button>
            </Row>
          );
        }}
      </SearchList>
    </Card>
  );
}
