import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from '../../components/ui';
import { createStylesHook, radius, spacing } from '../../theme';

export const CAROUSEL_GAP = spacing.sm;

interface PanelCarouselProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A row that scrolls sideways to the edges of the panel. */
export function PanelCarousel({ ref, children }: PanelCarouselProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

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
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: CAROUSEL_GAP, paddingHorizontal: spacing.lg },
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
