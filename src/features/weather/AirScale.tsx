import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import type { AirIndex } from '../../lib/apiSchema.generated';
import { createStylesHook, radius, tones, useColors } from '../../theme';
import { BAND_TONES, getScalePosition } from './airBands';

const MARKER_SIZE = 18;

/** NEA's bands with a marker at the selected reading, which the adjacent text states in words. */
export function AirScale({ index: { bands, selected } }: { index: AirIndex }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const markerPercent = 100 * getScalePosition(bands, selected.value);

  return (
    <Column aria-hidden gap="xs">
      <Row style={styles.track}>
        {bands.map(({ name }) => (
          <View
            key={name}
            style={[
              styles.band,
              { backgroundColor: colors[tones[BAND_TONES[name]].foreground] },
              name !== selected.band && styles.otherBand,
            ]}
          />
        ))}
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      </Row>
      <Row>
        {bands.map(({ name, minValue }) => (
          <Column key={name} fill>
            <Text variant="caption" color="textSecondary" tabular>
              {minValue}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: MARKER_SIZE, columnGap: 2 },
  band: { flex: 1, height: 8, borderRadius: radius.pill },
  otherBand: { opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
