import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLineByStationCode } from '../../lib/railLines';
import { lineColors, radius, spacing, useColors } from '../../theme';
import { Text } from '../ui';

/** The codes of one station, joined into a single capsule as on station signs. */
export function StationCodeBadge({ codes }: { codes: readonly string[] }): ReactElement {
  const colors = useColors();

  return (
    <View accessible style={styles.capsule}>
      {codes.map((code) => {
        const line = findLineByStationCode(code);
        const { background, foreground } = line
          ? lineColors[line]
          : { background: colors.field, foreground: colors.text };
        return (
          <View key={code} style={[styles.segment, { backgroundColor: background }]}>
            <Text variant="label" weight="medium" style={{ color: foreground }}>
              {code}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', gap: 1, overflow: 'hidden', borderRadius: radius.pill },
  segment: { minHeight: 24, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
