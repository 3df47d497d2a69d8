import { memo, useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { MarkerLegend } from '../../components/marker-legend';
import { Section } from '../../components/section';
import { useWords } from '../../lib/i18n/language';
import { isIndicator, ResultRow, type Result } from './result-rows';
import type { Group } from './search-index';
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
  items: readonly Result[];
  onOpen: () => void;
}

function Results({ group, items, onOpen }: ResultGroupProps): ReactNode {
  const say = useWords(words);
  const [expanded, setExpanded] = useState({ items, count: FIRST_SHOWN[group] });
  const count = shallow(expanded.items, items) ? expanded.count : FIRST_SHOWN[group];
  const shown = items.slice(0, count);
  return (
    <Section title={dotted(say.groups[group], String(items.length))}>
      <Card flush>
        {shown.map((item, place) => (
          // Keyed by place, so that a keystroke rewrites a row and does not build it anew.
          <ResultRow key={place} item={item} onPress={onOpen} />
        ))}
        {items.length > count && (
          <Button
            kind="text"
            label={say.showMore}
            spokenLabel={`${say.showMore}: ${say.groups[group]}`}
            trailingIcon="chevron-down"
            onPress={() => setExpanded({ items, count: count + MORE_SHOWN })}
          />
        )}
      </Card>
      <MarkerLegend indicators={shown.filter(isIndicator)} />
    </Section>
  );
}

/** Most letters of a word find what the letter before them found. */
export const ResultGroup = memo(
  Results,
  ({ items: before, ...was }, { items: after, ...is }) =>
    shallow(before, after) && shallow(was, is),
);
