import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import type { AirIndex, Region } from '../../lib/apiSchema.generated';
import { FIXED_AREA_FONT_SCALE, radius, spacing, tones, useColors } from '../../theme';

import { BAND_TONES } from './airBands';

/** The regions as they lie on the island, in columns from west to east. */
const REGION_COLUMNS: Region[][] = [['west'], ['north', 'central', 'south'], ['east']];

function RegionTile({ region, index }: { region: Region; index: AirIndex }): ReactElement {
  const { t } = useTranslation('weather');
  const colors = useColors();
  const reading = index.readings.find((candidate) => candidate.region === region);
  const { foreground, background } = tones[reading ? BAND_TONES[reading.band] : 'neutral'];
  const borderColor = colors[region === index.selected.region ? foreground : background];

  return (
    <Column accessible style={[styles.tile, { borderColor, backgroundColor: colors[background] }]}>
      <Text variant="caption">{t(`regions.${region}`)}</Text>
      <Text variant="title" tabular>
        {reading?.value ?? '–'}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        centered
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      >
        {reading ? t(`bands.${reading.band}`) : t('noReading')}
      </Text>
    </Column>
  );
}

export function RegionGrid({ index }: { index: AirIndex }): ReactElement {
  return (
    <Row gap="xs">
      {REGION_COLUMNS.map((regions) => (
        <Column key={regions[0]} fill gap="xs">
          {regions.map((region) => (
            <RegionTile key={region} region={region} index={index} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
