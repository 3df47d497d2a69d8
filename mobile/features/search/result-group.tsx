import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { IndicatorRow } from '../../components/indicator-row';
import { MarkerLegend } from '../../components/marker-legend';
import { Section } from '../../components/section';
import { useWords } from '../../lib/i18n/language';
import { PublicationRow } from '../themes/publication-row';
import { AreaRow, ReleaseResult } from './result-rows';
import type { Group } from './search-index';
import type { SearchResults } from './use-search';
import { words } from './words';

const FIRST_SHOWN: Record<Group, number> = {
  indicators: 6,
  themes: 2,
  releases: 2,
  publications: 2,
};
const MORE_SHOWN = 25;

interface ResultGroupProps {
  group: Group;
  query: string;
  results: SearchResults;
  onOpen: () => void;
}

/** Rows are keyed by place, so that a keystroke rewrites them and does not build them anew. */
function rowsOf({ group, results, onOpen }: ResultGroupProps, count: number): ReactNode[] {
  switch (group) {
    case 'indicators':
      return results.indicators
        .slice(0, count)
        .map((item, place) => (
          <IndicatorRow
            key={place}
            indicator={item}
            href={`/indicator/${item.id}`}
            onPress={onOpen}
          />
        ));
    case 'themes':
      return results.themes
        .slice(0, count)
        .map((item, place) => <AreaRow key={place} area={item} onPress={onOpen} />);
    case 'releases':
      return results.releases
        .slice(0, count)
        .map((item, place) => <ReleaseResult key={place} release={item} onPress={onOpen} />);
    case 'publications':
      return results.publications
        .slice(0, count)
        .map((item, place) => <PublicationRow key={place} publication={item} onPress={onOpen} />);
  }
}

export function ResultGroup(props: ResultGroupProps): ReactNode {
  const { group, query, results } = props;
  const say = useWords(words);
  const [expanded, setExpanded] = useState({ query: '', count: 0 });
  const count = expanded.query === query ? expanded.count : FIRST_SHOWN[group];
  const total = results[group].length;
  return (
    <Section title={dotted(say.groups[group], String(total))}>
      <Card flush>
        {rowsOf(props, count)}
        {total > count && (
          <Button
            kind="text"
            label={say.showMore}
            spokenLabel={`${say.showMore}: ${say.groups[group]}`}
            trailingIcon="chevron-down"
            onPress={() => setExpanded({ query, count: count + MORE_SHOWN })}
          />
        )}
      </Card>
      {group === 'indicators' && <MarkerLegend indicators={results.indicators.slice(0, count)} />}
    </Section>
  );
}
