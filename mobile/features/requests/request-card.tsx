import { formatDate } from '@miradouro/domain/dates';
import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ChipRow } from '../../components/chip';
import { dotted } from '../../components/dotted';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { useLanguage, useWords } from '../../lib/i18n/language';
import type { OwnRequest } from '../../lib/sync/request-queue';
import { usePalette } from '../../lib/theme/palette';
import { words } from './words';

const TONES = {
  queued: 'stale',
  sent: 'synced',
  failed: 'failed',
  new: 'synced',
  planned: 'stale',
  published: 'synced',
  declined: 'muted',
  draft: 'muted',
} as const;

function Heading({ title, stage }: { title: string; stage: keyof typeof TONES }): ReactNode {
  const { states, statuses } = useWords(words);
  return (
    <View style={styles.heading}>
      <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <StatusPill tone={TONES[stage]} label={{ ...states, ...statuses }[stage]} />
    </View>
  );
}

interface Discardable {
  onDiscard: () => void;
}

export function DraftCard({ title, onDiscard }: Discardable & { title: string }): ReactNode {
  const say = useWords(words);
  return (
    <Card>
      <Heading title={title.trim() || say.untitled} stage="draft" />
      <ChipRow>
        <Button icon="pencil" label={say.continueDraft} href="/settings/request" />
        <Button kind="danger" label={say.discard} onPress={onDiscard} />
      </ChipRow>
    </Card>
  );
}

export function RequestCard({ entry, onDiscard }: Discardable & { entry: OwnRequest }): ReactNode {
  const language = useLanguage();
  const { raised } = usePalette();
  const say = words[language];
  const { request, state, reference, createdAt, progress } = entry;
  return (
    <Card>
      <View style={styles.lines}>
        <Heading title={request.title} stage={progress?.status ?? state} />
        <Text variant="small" tone="muted" selectable>
          {dotted(reference, formatDate(createdAt, language))}
        </Text>
      </View>
      {request.description !== '' && <Text variant="small">{request.description}</Text>}
      {state !== 'sent' && (
        <Text variant="small" tone={state === 'failed' ? 'failed' : 'muted'}>
          {say[`${state}Note`]}
        </Text>
      )}
      {progress?.reply ? (
        <View style={[styles.lines, styles.reply, { backgroundColor: raised }]}>
          <Text variant="overline" tone="muted">
            {dotted(say.reply, formatDate(progress.updatedAt, language))}
          </Text>
          <Text selectable>{progress.reply}</Text>
        </View>
      ) : null}
      {state === 'failed' && (
        <ChipRow>
          <Button
            icon="pencil"
            label={say.edit}
            href={`/settings/request?edit=${request.localId}`}
          />
          <Button kind="danger" label={say.discard} onPress={onDiscard} />
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', minWidth: 0 },
  lines: { gap: spacing.xs },
  reply: { padding: spacing.gap, borderRadius: radii.iconTile },
});
