import { radii, sizes } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Icon, type IconName } from './icon';

export function IconTile({ name, tint }: { name: IconName; tint?: string }): ReactNode {
  const { raised, accent } = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: raised }]}>
      <Icon name={name} color={tint ?? accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
