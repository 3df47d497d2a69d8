import type { Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { AwaitingCatalog } from '../../components/catalog-gate';
import { EmptyState } from '../../components/empty-state';
import { ListScreen } from '../../components/list-screen';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useAnnouncementAfterTyping } from '../../components/use-announcement-after-typing';
import { useWords } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { FilterChips } from './filter-chips';
import { createReleaseFilter, NO_FILTERS } from './filters';
import { ReleaseRow } from './release-row';
import { ReleaseSheet } from './release-sheet';
import { SubscribeSheet } from './subscribe-sheet';
import { useUpcoming } from './use-upcoming';
import { words } from './words';
import { ZoneNote } from './zone-note';

/** The release that the address names. */
function LinkedRelease({ releases }: { releases: Release[] }): ReactNode {
  const { release: id } = useLocalSearchParams<{ release?: string }>();
  if (!id) return null;
  return (
    <ReleaseSheet
      release={releases.find((release) => release.id === id)}
      onClose={() => router.setParams({ release: undefined })}
    />
  );
}

function SubscribeButton(): ReactNode {
  const say = useWords(words);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        wide
        kind="accent"
        icon="calendar-plus"
        label={say.subscribe}
        onPress={() => setOpen(true)}
      />
      {open && <SubscribeSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function Calendar({ releases, themes }: { releases: Release[]; themes: Theme[] }): ReactNode {
  const say = useWords(words);
  const [filters, setFilters] = useState(NO_FILTERS);
  const applied = useDeferredValue(filters);
  const filter = useMemo(() => createReleaseFilter(releases, themes), [releases, themes]);
  const filtered = useMemo(() => filter(applied), [filter, applied]);
  const { entries } = filtered;

  useAnnouncementAfterTyping(applied === NO_FILTERS ? null : say.releaseCount(entries.length));

  const empty =
    releases.length === 0 ? (
      <EmptyState icon="calendar-month" title={say.nothingAhead} message={say.nothingAheadHint} />
    ) : (
      <EmptyState
        icon="calendar-search"
        title={say.noMatch}
        message={say.noMatchHint}
        action={{ label: say.clear, onPress: () => setFilters(NO_FILTERS) }}
      />
    );

  return (
    <ListScreen
      title={say.calendar}
      onRefresh={useAnnouncedRefresh()}
      data={entries}
      keyOf={({ release }) => release.id}
      renderItem={({ release, month }, index) => (
        <ReleaseRow
          release={release}
          theme={themes.find(({ id }) => id === release.themeId)}
          opensMonth={month !== entries[index - 1]?.month}
          closesMonth={month !== entries[index + 1]?.month}
        />
      )}
      empty={empty}
    >
      {releases.length > 0 && (
        <>
          <SearchField
            label={say.search}
            value={filters.query}
            onChangeText={(query) => setFilters((old) => ({ ...old, query }))}
          />
          <FilterChips filters={filters} filtered={filtered} onChange={setFilters} />
        </>
      )}
      {themes.length > 0 && <SubscribeButton />}
      {entries.length > 0 && <ZoneNote />}
      <LinkedRelease releases={releases} />
    </ListScreen>
  );
}

export function CalendarScreen(): ReactNode {
  const say = useWords(words);
  const catalog = useCatalog();
  const releases = useUpcoming();
  if (catalog && releases) return <Calendar releases={releases} themes={catalog.themes} />;
  return (
    <Screen title={say.calendar}>
      <AwaitingCatalog />
    </Screen>
  );
}
