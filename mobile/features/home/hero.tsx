import type { Indicator } from '@miradouro/domain/api/catalog';
import { ON_SKY, skies } from '@miradouro/domain/design/skies';
import { radii, spacing } from '@miradouro/domain/design/tokens';
import { formatHeadlineChange } from '@miradouro/domain/figures/headline-change';
import { statusWords } from '@miradouro/domain/figures/status';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BigNumber } from '../../components/big-number';
import { dotted } from '../../components/dotted';
import { latestFigure } from '../../components/latest-figure';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useLanguage } from '../../lib/i18n/language';
import { useColumnWidth } from '../../lib/theme/column';
import { SEA_HEIGHT, Seascape } from './seascape';
import { useTimeOfDay } from './time-of-day';
import { useBleed } from './use-bleed';

/** The bright band over the sea. Text stays above it, however much the text grows. */
const GLOW_HEIGHT = 56;

export function Hero({ indicator }: { indicator: Indicator }): ReactNode {
  const language = useLanguage();
  const time = useTimeOfDay();
  const bleed = useBleed();
  const width = useColumnWidth() + 2 * bleed;
  const { zenith, middle, horizon } = skies[time];
  const { name, text, unit, period, spoken } = latestFigure(indicator, language);
  const change = formatHeadlineChange(indicator, language);
  const status =
    indicator.latestStatus !== 'final' && statusWords[language][indicator.latestStatus];
  return (
    <Touchable
      href={`/indicator/${indicator.id}`}
      label={change ? `${spoken}, ${change.spoken}` : spoken}
      style={[
        styles.hero,
        { backgroundColor: middle, marginHorizontal: -bleed, borderRadius: bleed ? 0 : radii.tile },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <LinearGradient colors={[zenith, middle]} style={styles.upperSky} />
        <LinearGradient colors={[middle, horizon]} style={styles.glow} />
        <Seascape time={time} width={width} />
      </View>
      <Text variant="strong" style={styles.text}>
        {name}
      </Text>
      <BigNumber text={text} size={60} color={ON_SKY} room={width - 2 * spacing.padding} />
      <Text variant="small" style={styles.text}>
        {dotted(unit, period, status, change && `${change.amount} ${change.reference}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.padding, paddingBottom: SEA_HEIGHT + GLOW_HEIGHT },
  upperSky: { flex: 1 },
  glow: { height: GLOW_HEIGHT, marginBottom: SEA_HEIGHT },
  text: { color: ON_SKY },
});
