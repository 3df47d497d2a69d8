import { useState, type ReactNode } from 'react';
import { CatalogGate } from '../../components/catalog-gate';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { SkeletonRows } from '../../components/skeleton';
import { useAnnouncementAfterTyping } from '../../components/use-announcement-after-typing';
import { useWords } from '../../lib/i18n/language';
import { ResultGroup } from './result-group';
import { SearchStart } from './search-start';
import { useRecentSearches } from './use-recent-searches';
import { useSearch } from './use-search';
import { words } from './words';

/** Holds the text itself, so that a keystroke redraws nothing around it. */
function Search(): ReactNode {
  const say = useWords(words);
  const [text, setText] = useState('');
  const query = text.trim();
  const results = useSearch(query);
  const recent = useRecentSearches();
  const remember = (): void => recent.remember(query);
  const total = results.groups.reduce((sum, group) => sum + results[group].length, 0);
  useAnnouncementAfterTyping(query !== '' && results.ready ? say.found(total) : null);

  const outcome = (): ReactNode => {
    if (query === '') return <SearchStart onChoose={setText} />;
    if (!results.ready) return <SkeletonRows />;
    if (total > 0) {
      return results.groups.map((group) => (
        <ResultGroup key={group} group={group} query={query} results={results} onOpen={remember} />
      ));
    }
    const href = { pathname: '/settings/request', params: { title: query } };
    return (
      <EmptyState
        icon="magnify"
        title={say.nothingFor(query)}
        message={say.nothingMessage}
        action={{ label: say.request, icon: 'message-plus', href }}
      />
    );
  };

  return (
    <>
      <SearchField
        autoFocus
        label={say.prompt}
        value={text}
        onChangeText={setText}
        onSubmitEditing={remember}
      />
      <CatalogGate>{outcome}</CatalogGate>
    </>
  );
}

export function SearchScreen(): ReactNode {
  return (
    <Screen title={useWords(words).search} back="/">
      <Search />
    </Screen>
  );
}
