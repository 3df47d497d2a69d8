import type { Indicator } from '@miradouro/domain/api/catalog';
import { textOf } from '@miradouro/domain/language';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { EmptyState } from '../../components/empty-state';
import { Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { SearchField } from '../../components/search-field';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { useData } from '../../lib/data-context';
import { useLanguage } from '../../lib/i18n/language';
import type { CatalogView } from '../../lib/sync/catalog-view';
import { useOnline } from '../../lib/sync/hooks';
import { words as indicatorWords } from '../indicator/words';
import { useSearch } from '../search/use-search';
import { describeIndicator } from './describe';
import { words } from './words';

const MOST_SHOWN = 20;

interface PickerSheetProps {
  catalog: CatalogView;
  chosenIds: readonly string[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function PickerSheet({ catalog, chosenIds, onPick, onClose }: PickerSheetProps): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const online = useOnline();
  const saved = useStore(useData().saved.store);
  const [query, setQuery] = useState('');
  const found = useSearch(query).indicators;
  const isSearching = query.trim() !== '';

  const first = catalog.indicatorById.get(chosenIds[0] ?? '');
  const isAtHand = ({ id }: Indicator): boolean => online || Boolean(saved.get(id)?.copy);
  // What can be compared comes first. Then a search keeps its order, and suggestions are the nearest.
  const rankOf = (indicator: Indicator): number => {
    if (!isAtHand(indicator) || (first && indicator.periodicity !== first.periodicity)) return 3;
    if (isSearching || indicator.subthemeId === first?.subthemeId) return 0;
    return indicator.themeId === first?.themeId ? 1 : 2;
  };
  const offered = (isSearching ? found : catalog.indicators)
    .filter(({ id }) => !chosenIds.includes(id))
    .sort((one, other) => rankOf(one) - rankOf(other))
    .slice(0, MOST_SHOWN);

  return (
    <Sheet visible title={say.add} onClose={onClose}>
      <SearchField label={say.search} value={query} onChangeText={setQuery} />
      {offered.length === 0 ? (
        <EmptyState icon="magnify" title={say.noResults} message={say.noResultsMessage} />
      ) : (
        <Section title={isSearching ? say.results : say.suggestions}>
          <Card flush>
            {offered.map((indicator) => (
              <Row
                key={indicator.id}
                title={textOf(indicator, 'name', language)}
                detail={dotted(
                  describeIndicator(indicator, language),
                  !isAtHand(indicator) && indicatorWords[language].offlineTitle,
                )}
                trailing={<Icon name="plus" />}
                onPress={() => onPick(indicator.id)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
