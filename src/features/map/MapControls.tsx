import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, IconButton } from '../../components/ui';
import { radius, spacing } from '../../theme';

interface MapControlsProps {
  header: ReactNode;
  panel: ReactNode;
  /** Reports how much of the map the header or the panel covers. */
  onInsetChange: (edge: 'top' | 'bottom', height: number) => void;
  /** Absent while there is no map to recentre. */
  onRecenter?: () => void;
}

/** Lays the controls over the map. Touches between them reach the map. */
export function MapControls({
  header,
  panel,
  onInsetChange,
  onRecenter,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const paddingTop = useSafeAreaInsets().top + spacing.md;

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <View
        style={[styles.header, { paddingTop }]}
        onLayout={({ nativeEvent }) => onInsetChange('top', nativeEvent.layout.height)}
      >
        {header}
      </View>
      {onRecenter && (
        <Card padded={false} style={styles.recenter}>
          <IconButton icon="locate" color="accent" label={t('recenter')} onPress={onRecenter} />
        </Card>
      )}
      <View onLayout={({ nativeEvent }) => onInsetChange('bottom', nativeEvent.layout.height)}>
        {panel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { overflow: 'hidden', pointerEvents: 'box-none' },
  header: { marginBottom: 'auto', marginHorizontal: spacing.lg },
  recenter: { alignSelf: 'flex-end', margin: spacing.md, borderRadius: radius.pill },
});
