import { useEffect, type ReactNode } from 'react';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { announce } from '../../platform/announce';
import { words } from './words';

/** Stays in the sheet, which would cover a snackbar. */
export function FailureNote(): ReactNode {
  const { failed } = useWords(words);
  useEffect(() => announce(failed), [failed]);
  return (
    <Text variant="small" tone="failed">
      {failed}
    </Text>
  );
}
