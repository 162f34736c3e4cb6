import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing, useColors } from '../../theme';

import type { IconName } from './Icon';
import { TitleRow } from './TitleRow';
import { Touchable } from './Touchable';

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A list row whose whole area toggles the switch. */
export function SwitchItem({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
}: SwitchItemProps): ReactElement {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={colors.onAccent}
        trackColor={{ false: colors.textSecondary, true: colors.accentFill }}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <TitleRow icon={icon} title={title} subtitle={subtitle} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  indicator: { pointerEvents: 'none' },
});
