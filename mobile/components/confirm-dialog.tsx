import type { ReactNode } from 'react';
import { useWords } from '../lib/i18n/language';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { words } from './words';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const say = useWords(words);
  const choices = (
    <>
      <Button
        wide
        kind={destructive ? 'destroy' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button wide label={cancelLabel ?? say.cancel} onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={choices}>
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
