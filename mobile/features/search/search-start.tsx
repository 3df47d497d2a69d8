import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Section } from '../../components/section';
import { useWords } from '../../lib/i18n/language';
import { SearchChoices } from './search-choices';
import { useRecentSearches } from './use-recent-searches';
import { words } from './words';

/** What shows before anything is typed. */
export function SearchStart({ onChoose }: { onChoose: (query: string) => void }): ReactNode {
  const say = useWords(words);
  const { searches, forget } = useRecentSearches();
  if (searches.length === 0)
    return <EmptyState icon="magnify" title={say.startTitle} message={say.startMessage} />;
  return (
    <Section title={say.recent}>
      <SearchChoices icon="history" searches={searches} onChoose={onChoose} />
      <Button kind="text" label={say.forget} onPress={forget} />
    </Section>
  );
}
