import { radii, spacing } from '@miradouro/domain/design/tokens';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { IndicatorRow } from '../../components/indicator-row';
import { Row } from '../../components/row';
import { StatusPill, type PillTone } from '../../components/status-pill';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useWords } from '../../lib/i18n/language';
import type { SyncState } from '../../lib/sync/saved-store';
import { usePalette } from '../../lib/theme/palette';
import { useTextScale } from '../../lib/theme/text-scale';
import type { SavedItem } from './saved-items';
import { useSaving } from './use-saving';
import { words } from './words';

const ACTION_WIDTH = 80;

const TONES: Record<SyncState, PillTone> = {
  pending: 'muted',
  synced: 'synced',
  stale: 'stale',
  failed: 'failed',
  retired: 'muted',
};

function StatePill({ id, name, state }: SavedItem): ReactNode {
  const say = useWords(words);
  const { retry } = useSaving();
  if (state !== 'failed') return <StatusPill tone={TONES[state]} label={say.states[state]} />;
  const label = (
    <>
      {`${say.states.failed} · `}
      <Text variant="caption" tone="accent">
        {say.retry}
      </Text>
    </>
  );
  return (
    <Touchable
      label={`${say.states.failed} · ${say.retry}: ${name}`}
      onPress={() => void retry(id)}
      style={styles.retry}
    >
      <StatusPill tone={TONES.failed} label={label} />
    </Touchable>
  );
}

/** Removed by a swipe, by a screen reader's action, or by the button that Edit shows. */
export const SavedRow = memo(function SavedRow(item: SavedItem & { editing: boolean }): ReactNode {
  const { id, name, indicator, retirementReason, editing } = item;
  const say = useWords(words);
  const { failed, onAccent } = usePalette();
  const width = ACTION_WIDTH * useTextScale();
  const saving = useSaving();
  const [swiped, setSwiped] = useState(false);
  const remove = (): void => saving.remove([id], say.removed(name));
  const spokenRemove = `${say.remove}: ${name}`;
  const removeButton = (
    <Button
      kind="danger"
      icon="trash-can-outline"
      label={say.remove}
      spokenLabel={spokenRemove}
      onPress={remove}
    />
  );

  if (!indicator) {
    const trailing = (
      <View style={styles.retired}>
        <StatePill {...item} />
        {removeButton}
      </View>
    );
    return (
      <Row title={name} detail={`${say.retiredNote} ${retirementReason}`} trailing={trailing} />
    );
  }

  // While it is covered, the action must not take the keyboard's or a screen reader's focus.
  const renderAction = (): ReactNode => (
    <View style={{ width }}>
      {swiped && (
        <Touchable
          label={spokenRemove}
          onPress={remove}
          style={[styles.action, { backgroundColor: failed }]}
        >
          <Icon name="trash-can-outline" color={onAccent} />
          <Text variant="label" tone="onAccent">
            {say.remove}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <IndicatorRow
        indicator={indicator}
        trailing={editing ? removeButton : <StatePill {...item} />}
        // A drag with a mouse ends in a click, which must not open the indicator.
        onPress={() => swiped || router.push(`/indicator/${id}`)}
        accessibilityActions={[{ name: 'remove', label: say.remove }]}
        onAccessibilityAction={remove}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  retired: { alignItems: 'center' },
  retry: { justifyContent: 'center', marginVertical: -spacing.xs, borderRadius: radii.sheet },
});
