import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import { useServices } from '../../lib/services';
import { useStored } from '../../lib/storage/use-stored';
import { notifier } from '../../platform/notifications';
import { PUSH_ACCESS, requestAccess } from './preferences';
import { words } from './words';

/** A browser's question may only have been dismissed, in which case it can be asked again. */
function BrowserHelp({ onClose }: { onClose: () => void }): ReactNode {
  const say = useWords(words);
  const data = useData();
  const { pushGateway } = useServices();
  const [refused, setRefused] = useState(false);
  const askAgain = async (): Promise<void> => setRefused(!(await requestAccess(data, pushGateway)));
  return (
    <Sheet
      visible
      title={say.enable}
      onClose={onClose}
      footer={<Button wide kind="primary" label={say.askAgain} onPress={() => void askAgain()} />}
    >
      <Card>
        {say.browserSteps.map((step, index) => (
          <Text key={step}>{`${index + 1}. ${step}`}</Text>
        ))}
      </Card>
      <Text variant="small" tone="muted">
        {say.browserNote}
      </Text>
      {refused && <Notice icon="bell-off-outline" tone="failed" message={say.stillBlocked} />}
    </Sheet>
  );
}

interface BlockedAlerts {
  openSettings: () => void;
  /** Says how, where the settings cannot be opened. Render it anywhere. */
  help: ReactNode;
}

/** Null unless the permission for notifications was denied. */
export function useBlockedAlerts(): BlockedAlerts | null {
  const [{ permission }] = useStored(PUSH_ACCESS);
  const [helping, setHelping] = useState(false);
  if (permission !== 'denied') {
    if (helping) setHelping(false);
    return null;
  }
  return {
    openSettings: () => (notifier.openSettings ? void notifier.openSettings() : setHelping(true)),
    help: helping && <BrowserHelp onClose={() => setHelping(false)} />,
  };
}
