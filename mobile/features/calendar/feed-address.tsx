import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ChipRow } from '../../components/chip';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { announce } from '../../platform/announce';
import { canShareLinks, shareLink } from '../../platform/share-link';
import { words } from './words';

/** The way to subscribe for calendars that take no link, such as Google's on Android. */
export function FeedAddress({ address }: { address: string }): ReactNode {
  const say = useWords(words);
  const copy = useMutation({
    mutationFn: async () => {
      if (!(await setStringAsync(address))) throw new Error('The clipboard refused the address.');
    },
    onSuccess: () => announce(say.copied),
  });
  const share = useMutation({
    mutationFn: () => shareLink(say.address, address),
  });
  return (
    <>
      <Card>
        <Text selectable>{address}</Text>
        <ChipRow>
          <Button
            kind="primary"
            icon={copy.isSuccess ? 'check' : 'content-copy'}
            label={copy.isSuccess ? say.copied : say.copy}
            onPress={() => copy.mutate()}
          />
          {canShareLinks && (
            <Button icon="share-variant" label={say.share} onPress={() => share.mutate()} />
          )}
        </ChipRow>
      </Card>
      {(copy.isError || share.isError) && (
        <Notice icon="alert-circle-outline" tone="failed" message={say.notCopied} />
      )}
      <Text variant="small" tone="muted">
        {say.whereToPaste}
      </Text>
    </>
  );
}
