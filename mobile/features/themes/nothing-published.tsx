import type { ReactNode } from 'react';
import { EmptyState } from '../../components/empty-state';
import { useWords } from '../../lib/i18n/language';
import { words } from './words';

export function NothingPublished(): ReactNode {
  const say = useWords(words);
  return (
    <EmptyState
      icon="inbox"
      title={say.nothingYet}
      message={say.nothingYetMessage}
      action={{ label: say.request, href: '/settings/request' }}
    />
  );
}
