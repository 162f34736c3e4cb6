import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const CAROUSEL_GAP = spacing.sm;

interface CarouselProps {
  ref?: Ref<ScrollView>;
  testID?: string;
  children: ReactNode;
}

/** A row that scrolls sideways. It extends across its parent's padding to the screen's edges. */
export function Carousel(scrollProps: CarouselProps): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: CAROUSEL_GAP, paddingHorizontal: spacing.lg },
});
