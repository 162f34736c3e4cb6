import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '../../components/ui';
import { createStylesHook, radius, spacing } from '../../theme';

interface CarouselTileProps {
  isSelected: boolean;
  /** Without a width, the tile fits its content. */
  width?: number;
  onPress: () => void;
  children: ReactNode;
}

export function CarouselTile({
  isSelected,
  width,
  ...touchableProps
}: CarouselTileProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected, { width }]}
      {...touchableProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.tile,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
