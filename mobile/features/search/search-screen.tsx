import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { CatalogGate } from '../../components/catalog-gate';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { Section } from '../../components/section';
import { SkeletonRows } from '../../components/skeleton';
import { useAnnouncementAfterTyping } from '../../components/use-announcement-after-typing';
import { useWords } from '../../lib/i18n/language';
import { ResultGroup } from './result-group';
import { SearchChoices } from './search-choices';
import { SearchStart } from './search-start';
import { useRecentSearches } from './use-recent-searches';
import { useSearch } from './use-search';
import { words } from './words';

/** The same function from one keystroke to the next, so that unchanged rows are not redrawn. */
function useRemember(query: string): () => void {
  const { remember } = useRecentSearches();
  const latest = useRef({ remember, query });
  useEffect(() => void (latest.current = { remember, query }));
  return useCallback(() => latest.current.remember(latest.current.query), []);
}

/** Holds the text itself, so that a keystroke redraws nothing around it. */
function Search(): ReactNode {
  const say = useWords(words);
  const [text, setText] = useState('');
  const query = text.trim();
  const results = useSearch(query);
  const remember = useRemember(query);
  const total = results.groups.reduce((sum, group) => sum + results[group].length, 0);
  useAnnouncementAfterTyping(query !== '' && results.ready ? say.found(total) : null);

  const outcome = (): ReactNode => {
    if (query === '') return <SearchStart onChoose={setText} />;
    if (!results.ready) return <SkeletonRows />;
    if (total > 0) {
      return results.groups.map((group) => (
        <ResultGroup key={group} group={group} items={results[group]} onOpen={remember} />
      ));
    }
    const href = { pathname: '/settings/request', params: { title: query } };
    return (
      <>
        <EmptyState
          icon="magnify"
          title={say.nothingFor(query)}
          message={say.nothingMessage}
          action={{ label: say.request, icon: 'message-plus', href }}
        />
        {results.broader.length > 0 && (
          <Section title={say.broader}>
            <SearchChoices icon="magnify" searches={results.broader} onChoose={setText} />
          </Section>
        )}
      </>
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
