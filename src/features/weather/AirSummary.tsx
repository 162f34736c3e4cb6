import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '../../components/ui';
import type { AirIndex } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import { BAND_TONES } from './airBands';
import { AirScale } from './AirScale';

export function AirSummary({ index }: { index: AirIndex }): ReactElement {
  const { t } = useTranslation('weather');
  const { region, value, band } = index.selected;

  return (
    <Column gap="sm">
      <Column accessible>
        <Text variant="label" color="textSecondary">
          {joinDetails(t(`measures.${index.measure}`), t(`regions.${region}`))}
        </Text>
        <Row wrap gap="md">
          <Text variant="display" tabular>
            {value}
          </Text>
          <Badge label={t(`bands.${band}`)} tone={BAND_TONES[band]} />
        </Row>
      </Column>
      <AirScale index={index} />
    </Column>
  );
}
