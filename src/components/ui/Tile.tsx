import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius, spacing, useFontScale, useIsTextLarge } from '../../theme';

interface TileProps {
  /** Replaces the content for screen readers. */
  label?: string;
  children: ReactNode;
}

const MIN_WIDTH = 80;

/** One figure in a card. Tiles in a wrapping `Row` share its width, and stack under large text. */
export function Tile({ label, children }: TileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useFontScale();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      accessible
      aria-label={label}
      style={[styles.tile, isTextLarge ? styles.fullRow : { flexBasis }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  fullRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
}));
