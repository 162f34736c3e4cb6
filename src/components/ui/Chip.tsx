import type { ReactElement } from 'react';

import { createStylesHook, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
}

/** The touch target is taller than the visible pill, so wrapped chips need no row gap. */
export function Chip({ label, onPress, icon, selected, disabled }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="sm" style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color="accent" />}
        <Text
          variant="label"
          weight="medium"
          color={selected ? 'accent' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
