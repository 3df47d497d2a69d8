import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { words } from './words';

interface PermissionPromptProps {
  themeName: string;
  onContinue: () => void;
  onCancel: () => void;
}

/** Explains alerts before the system asks, since the system may ask only once. */
export function PermissionPrompt({
  themeName,
  onContinue,
  onCancel,
}: PermissionPromptProps): ReactNode {
  const say = useWords(words);
  const choices = (
    <>
      <Button wide kind="primary" label={say.continue} onPress={onContinue} />
      <Button wide label={say.notNow} onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible title={say.promptTitle(themeName)} onClose={onCancel} footer={choices}>
      <Card flush>
        <Row icon="bell-ring" title={say.promptWhat} detail={say.promptWhatDetail} />
        <Row
          icon="clock-outline"
          title={say.promptWhen}
          detail={say.whenClosed[Platform.OS === 'web' ? 'browser' : 'phone']}
        />
        <Row icon="shield-check" title={say.promptPrivacy} detail={say.privacy} />
      </Card>
      <Text variant="small" tone="muted">
        {say.promptNext}
      </Text>
    </Sheet>
  );
}
