import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius, spacing } from '../../theme';
import { Text } from '../ui';

interface ServiceBadgeProps {
  serviceNo: string;
  size?: 'small' | 'large';
}

/** A bus or shuttle service number, drawn like the plate on a bus stop pole. */
export function ServiceBadge({ serviceNo, size = 'small' }: ServiceBadgeProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.plate, styles[size]]}>
      <Text variant={size === 'large' ? 'heading' : 'label'} weight="medium" color="card">
        {serviceNo}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  small: { minWidth: 36, minHeight: 24 },
  large: { minWidth: 52, minHeight: 36 },
}));
