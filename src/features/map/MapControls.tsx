import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

interface MapControlsProps {
  header: ReactNode;
  /** Floats above the end of the panel. */
  cameraButton: ReactNode;
  panel: ReactNode;
  /** Reports how much of the map the header or the panel covers. */
  onInsetChange: (edge: 'top' | 'bottom', height: number) => void;
}

/** Lays the controls over the map. Touches between them reach the map. */
export function MapControls({
  header,
  cameraButton,
  panel,
  onInsetChange,
}: MapControlsProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.md;

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <View
        style={[styles.header, { paddingTop }]}
        onLayout={({ nativeEvent }) => onInsetChange('top', nativeEvent.layout.height)}
      >
        {header}
      </View>
      <View style={styles.cameraButton}>{cameraButton}</View>
      <View onLayout={({ nativeEvent }) => onInsetChange('bottom', nativeEvent.layout.height)}>
        {panel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { overflow: 'hidden', pointerEvents: 'box-none' },
  header: { marginBottom: 'auto', marginHorizontal: spacing.lg },
  cameraButton: { margin: spacing.md, pointerEvents: 'box-none' },
});
