import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import { useStored } from '../../lib/storage/use-stored';
import { DRAFTS, EMPTY_DRAFT, NEW_REQUEST, withDraft } from './draft';
import { DraftCard, RequestCard } from './request-card';
import { words } from './words';

export function MyRequestsScreen(): ReactNode {
  const say = useWords(words);
  const { requests } = useData();
  const entries = [...useStore(requests.store).values()].sort(
    (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
  );
  const [{ [NEW_REQUEST]: draft }, updateDrafts] = useStored(DRAFTS);
  const [discarding, setDiscarding] = useState('');
  useFocusEffect(useCallback(() => void requests.sync(), [requests]));

  function discard(): void {
    void updateDrafts(withDraft(discarding, EMPTY_DRAFT));
    void requests.discard(discarding);
    setDiscarding('');
  }

  const newRequest = {
    icon: 'message-plus',
    label: say.request,
    href: '/settings/request',
  } as const;
  return (
    <Screen title={say.myRequests} back="/settings" onRefresh={requests.sync}>
      {draft && <DraftCard title={draft.title} onDiscard={() => setDiscarding(NEW_REQUEST)} />}
      {entries.map((entry) => (
        <RequestCard
          key={entry.request.localId}
          entry={entry}
          onDiscard={() => setDiscarding(entry.request.localId)}
        />
      ))}
      {!draft && entries.length > 0 && <Button wide kind="accent" {...newRequest} />}
      {!draft && entries.length === 0 && (
        <EmptyState
          icon="inbox"
          title={say.emptyTitle}
          message={say.emptyMessage}
          action={newRequest}
        />
      )}
      <ConfirmDialog
        destructive
        visible={discarding !== ''}
        title={say.discardTitle}
        message={say.discardMessage}
        confirmLabel={say.discard}
        onConfirm={discard}
        onCancel={() => setDiscarding('')}
      />
    </Screen>
  );
}
