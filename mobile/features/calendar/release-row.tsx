import type { Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { formatMonth, formatTime, spellDate } from '@miradouro/domain/dates';
import { spacing } from '@miradouro/domain/design/tokens';
import { textOf } from '@miradouro/domain/language';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSlice } from '../../components/card';
import { dotted } from '../../components/dotted';
import { Row } from '../../components/row';
import { Section } from '../../components/section';
import { StatusPill } from '../../components/status-pill';
import { useLanguage } from '../../lib/i18n/language';
import { DayBadge } from './day-badge';
import { formatEarlierDate } from './schedule';
import { words } from './words';

interface ReleaseRowProps {
  release: Release;
  theme: Theme | undefined;
  opensMonth: boolean;
  closesMonth: boolean;
}

/** A release's share of its month's card. */
export const ReleaseRow = memo(function ReleaseRow({
  release,
  theme,
  opensMonth,
  closesMonth,
}: ReleaseRowProps): ReactNode {
  const language = useLanguage();
  const { scheduledAt } = release;
  const title = textOf(release, 'title', language);
  const themeName = theme && textOf(theme, 'name', language);
  const time = formatTime(scheduledAt);
  const postponed = release.state === 'postponed' && words[language].postponed;
  const earlier = formatEarlierDate(release, language);
  const spoken = [title, themeName, spellDate(scheduledAt, language), time, postponed, earlier];
  return (
    <View style={[styles.entry, closesMonth && styles.last]}>
      {opensMonth && <Section title={formatMonth(scheduledAt, language)} />}
      <CardSlice first={opensMonth} last={closesMonth}>
        <Row
          label={spoken.filter(Boolean).join(', ')}
          leading={<DayBadge instant={scheduledAt} />}
          title={title}
          detail={dotted(themeName, time, earlier)}
          // An empty mark leaves the title the room of the chevron.
          trailing={postponed ? <StatusPill tone="stale" label={postponed} /> : <></>}
          onPress={() => router.setParams({ release: release.id })}
        />
      </CardSlice>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  last: { paddingBottom: spacing.gap },
});
