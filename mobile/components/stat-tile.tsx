import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { useTextScale } from '../lib/theme/text-scale';
import { Icon, type IconName } from './icon';
import { Sparkline } from './sparkline';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const TEXT_WIDTH = 128;

interface StatTileProps extends Pick<TouchableProps, 'href' | 'label' | 'accessibilityHint'> {
  icon: IconName;
  tint: string;
  /** Without one, the name takes its place. */
  figure?: string;
  marker?: string;
  name: string;
  caption: string;
  sparkline?: readonly (number | null)[];
}

/** The tile is as wide as its figure needs. Only the words under it are ever cut short. */
export function StatTile({
  icon,
  tint,
  figure,
  marker,
  name,
  caption,
  sparkline,
  ...link
}: StatTileProps): ReactNode {
  const { card } = usePalette();
  const wording = { width: TEXT_WIDTH * useTextScale() };
  return (
    <Touchable {...link} style={[styles.tile, { backgroundColor: card, borderTopColor: tint }]}>
      <View style={styles.top}>
        <Icon name={icon} color={tint} />
        {sparkline && <Sparkline values={sparkline} color={tint} width={60} height={20} />}
      </View>
      {figure !== undefined && (
        <View style={styles.figure}>
          <Text variant="figure">{figure}</Text>
          <Text variant="caption" tone="muted">
            {marker}
          </Text>
        </View>
      )}
      <Text variant={figure ? 'small' : 'strong'} numberOfLines={figure ? 2 : 3} style={wording}>
        {name}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={2} style={[wording, styles.caption]}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.gap, paddingVertical: 10, borderTopWidth: 2, borderRadius: radii.tile },
  top: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 2 },
  figure: { flexDirection: 'row', gap: 3 },
  caption: { marginTop: 'auto', paddingTop: 2 },
});
