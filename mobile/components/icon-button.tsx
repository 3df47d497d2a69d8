import { radii } from '@miradouro/domain/design/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  color?: string;
}

export const IconButton = memo(function IconButton({
  icon,
  color,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
