import { MAX_COMPARED, readComparedIds } from '@miradouro/domain/figures/compare';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { CatalogGate } from '../../components/catalog-gate';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useWords } from '../../lib/i18n/language';
import { useSeriesList } from '../../lib/sync/use-series';
import { Comparison } from './comparison';
import { MemberRow } from './member-row';
import { PickerSheet } from './picker-sheet';
import { words } from './words';

export function CompareScreen(): ReactNode {
  const say = useWords(words);
  const ids = readComparedIds(useLocalSearchParams().ids);
  const results = useSeriesList(ids);
  const [picking, setPicking] = useState(false);
  const setIds = (next: string[]): void => router.setParams({ ids: next.join(',') });
  const add = (id: string): void => {
    setPicking(false);
    setIds([...ids, id]);
  };

  return (
    <Screen title={say.title} subtitle={say.count(ids.length, MAX_COMPARED)} back="/">
      <CatalogGate>
        {(catalog) => (
          <>
            <Card flush>
              {ids.map((id, index) => (
                <MemberRow
                  key={id}
                  id={id}
                  catalog={catalog}
                  status={results[index]?.status ?? 'loading'}
                  onRemove={() => setIds(ids.filter((other) => other !== id))}
                />
              ))}
              {ids.length < MAX_COMPARED && (
                <Button kind="text" icon="plus" label={say.add} onPress={() => setPicking(true)} />
              )}
            </Card>
            {ids.length < 2 ? (
              <EmptyState icon="chart-multiple" title={say.emptyTitle} message={say.emptyMessage} />
            ) : (
              <Comparison results={results} />
            )}
            {picking && (
              <PickerSheet
                catalog={catalog}
                chosenIds={ids}
                onPick={add}
                onClose={() => setPicking(false)}
              />
            )}
          </>
        )}
      </CatalogGate>
    </Screen>
  );
}
