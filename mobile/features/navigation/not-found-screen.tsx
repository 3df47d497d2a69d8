import type { ReactNode } from 'react';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useWords } from '../../lib/i18n/language';
import { words } from './words';

export function NotFoundScreen(): ReactNode {
  const say = useWords(words);
  return (
    <Screen title={say.notFound} back="/">
      <EmptyState
        icon="compass-off-outline"
        title={say.nothingHere}
        message={say.notFoundMessage}
        action={{ label: say.goHome, href: '/' }}
      />
    </Screen>
  );
}
