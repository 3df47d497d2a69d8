import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import { useOnline } from '../../lib/sync/hooks';
import type { OwnRequest } from '../../lib/sync/request-queue';
import { announce } from '../../platform/announce';
import { NEW_REQUEST } from './draft';
import { RequestForm } from './request-form';
import { words } from './words';

const ICONS = {
  queued: 'clock-outline',
  sent: 'check-circle',
  failed: 'alert-circle-outline',
} as const;

/** Follows the request from queued to sent. */
function Confirmation({ entry, onEdit }: { entry: OwnRequest; onEdit: () => void }): ReactNode {
  const say = useWords(words);
  const { state, reference, request } = entry;
  const title = useOnline() && state === 'queued' ? say.sending : say.outcomes[state];
  useEffect(() => announce(dotted(title, reference)), [title, reference]);
  return (
    <>
      <EmptyState
        icon={ICONS[state]}
        tone={state === 'failed' ? 'failed' : 'accent'}
        title={title}
        message={say[`${state}Note`]}
      />
      <Card>
        <Text variant="strong">{request.title}</Text>
        {reference !== null && (
          <Text variant="small" tone="muted">
            {`${say.reference}  `}
            <Text variant="figure" tone="accent" selectable>
              {reference}
            </Text>
          </Text>
        )}
      </Card>
      {state === 'failed' && <Button wide kind="primary" label={say.edit} onPress={onEdit} />}
      <Button wide kind="accent" icon="inbox" label={say.myRequests} href="/settings/requests" />
    </>
  );
}

function RequestSteps({ title, edit }: { title: string; edit: string }): ReactNode {
  const [step, setStep] = useState({ localId: edit, submitted: false });
  const entry = useStore(useData().requests.store, (entries) => entries.get(step.localId));
  if (entry && (step.submitted || entry.state !== 'failed')) {
    return <Confirmation entry={entry} onEdit={() => setStep({ ...step, submitted: false })} />;
  }
  return (
    <RequestForm
      draftKey={entry ? step.localId : NEW_REQUEST}
      suggestedTitle={entry ? '' : title}
      onSubmitted={(localId) => setStep({ localId, submitted: true })}
    />
  );
}

export function RequestScreen(): ReactNode {
  const say = useWords(words);
  const { title = '', edit = '' } = useLocalSearchParams();
  return (
    <Screen title={say.request} subtitle={say.intro} back="/settings">
      <RequestSteps key={`${edit} ${title}`} title={String(title)} edit={String(edit)} />
    </Screen>
  );
}
