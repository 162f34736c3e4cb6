import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { LineStatus } from '../../lib/apiSchema.generated';
import { createStylesHook, lineColors, radius, spacing } from '../../theme';

/** The affected segment, drawn like the strip map above a train's doors. */
export function AffectedStations({ lineStatus }: { lineStatus: LineStatus }): ReactElement | null {
  const styles = useStyles();
  const getLocalName = useLocalName();
  const { line, affectedStations } = lineStatus;
  if (affectedStations.length === 0) return null;
  const lineColor = lineColors[line].background;
  const trackColor = { backgroundColor: lineColor };

  return (
    <Column>
      {affectedStations.map((station, index) => (
        <Row key={station.code} accessible gap="md">
          <View style={styles.strip}>
            <View style={[styles.track, index > 0 && trackColor]} />
            <View style={[styles.marker, { borderColor: lineColor }]} />
            <View style={[styles.track, index < affectedStations.length - 1 && trackColor]} />
          </View>
          <Text style={styles.name}>{getLocalName(station)}</Text>
          <Text variant="label" color="textSecondary">
            {station.code}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { alignSelf: 'stretch', alignItems: 'center' },
  track: { flex: 1, width: 4 },
  marker: {
    width: 16,
    height: 16,
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  name: { flex: 1, paddingVertical: spacing.xs },
}));
