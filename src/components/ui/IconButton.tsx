import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
  selected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  disabled,
  selected,
}: IconButtonProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
