import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, radius, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must not contain another control. */
  onPress?: () => void;
  /** Set to false for children that extend to the edges. */
  padded?: boolean;
}

export function Card({ onPress, padded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
