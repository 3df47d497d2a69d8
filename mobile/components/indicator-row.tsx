import type { Indicator } from '@miradouro/domain/api/catalog';
import { spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../lib/i18n/language';
import { useIsCramped } from '../lib/theme/column';
import { usePalette } from '../lib/theme/palette';
import { dotted } from './dotted';
import { latestFigure } from './latest-figure';
import { Sparkline } from './sparkline';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface IndicatorRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  indicator: Indicator;
  /** Beside the row and not inside it, so that it may hold buttons of its own. */
  trailing?: ReactNode;
}

/** An indicator with its latest value. It opens the indicator, unless given something else to do. */
export function IndicatorRow({ indicator, trailing, ...control }: IndicatorRowProps): ReactNode {
  const { accent, card } = usePalette();
  const cramped = useIsCramped();
  const { name, text, marker, unit, period, spoken } = latestFigure(indicator, useLanguage());
  const sparkline = !cramped && (
    <Sparkline values={indicator.sparkline} color={accent} width={72} height={24} />
  );
  return (
    <View style={[!cramped && styles.beside, { backgroundColor: card }]}>
      <Touchable
        label={spoken}
        href={control.onPress ? undefined : `/indicator/${indicator.id}`}
        {...control}
        style={styles.main}
      >
        <View style={styles.texts}>
          <Text variant="strong">{name}</Text>
          <View style={styles.figure}>
            <Text variant="figure" maxFontSizeMultiplier={text.length > 10 ? 1.3 : 2}>
              {text}
            </Text>
            <Text variant="small" tone="muted" style={styles.facts}>
              {dotted(marker, unit, period)}
            </Text>
          </View>
        </View>
        {!trailing && sparkline}
      </Touchable>
      {trailing ? (
        <View style={cramped ? styles.below : styles.trailing}>
          {trailing}
          {sparkline}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: spacing.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  facts: { flexShrink: 1 },
  trailing: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingRight: 14,
    paddingVertical: spacing.sm,
  },
  below: { alignItems: 'flex-start', paddingHorizontal: 14, paddingBottom: spacing.gap },
});
