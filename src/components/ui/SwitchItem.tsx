import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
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

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} />}
      <Column fill>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onAccent}
          trackColor={{ false: colors.textSecondary, true: colors.accentFill }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  indicator: { pointerEvents: 'none' },
});
