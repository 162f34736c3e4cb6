import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';

/** Gives the `AdSlot` a row of fixed height and clips it, so that it cannot cover other content. */
export function AdFrame(): ReactElement {
  const { AdSlot } = useAdapters();

  return (
    <View testID="ad-frame" style={styles.frame}>
      <AdSlot />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 44, overflow: 'hidden' },
});
