import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { DriveWithParking, ParsedQuery } from '../../lib/apiSchema.generated';
import { formatDistance, formatDuration, joinDetails } from '../../lib/format';
import { formatTimestamp } from '../../lib/singaporeTime';
import { findLongestRoad, meetsArrivalTime } from './drivePayload';

interface DriveSummaryProps {
  drive: DriveWithParking;
  query?: ParsedQuery;
}

/** Leads with the duration, or with the time to leave when the question set an arrival time. */
export function DriveSummary({ drive, query }: DriveSummaryProps): ReactElement {
  const { t } = useTranslation('driving');
  const language = useLanguage();
  const nowMs = useNow();
  const getLocalName = useLocalName();
  const leadsWithDeparture = meetsArrivalTime(drive, query);
  const duration = formatDuration(drive.driveMin, language);
  const road = findLongestRoad(drive);

  return (
    <Column gap="sm">
      <Column>
        {leadsWithDeparture && (
          <Text variant="label" color="textSecondary">
            {t('leaveBy')}
          </Text>
        )}
        <Row wrap align="baseline" gap="sm" justify="space-between">
          <Text variant="display" tabular>
            {leadsWithDeparture ? formatTimestamp(drive.departureTime, nowMs, language) : duration}
          </Text>
          <Text weight="medium" tabular>
            {t('arriveAt', { time: formatTimestamp(drive.arrivalTime, nowMs, language) })}
          </Text>
        </Row>
        <Text variant="label" color="textSecondary">
          {joinDetails(
            leadsWithDeparture && duration,
            formatDistance(drive.distanceM, language),
            road && t('via', { name: getLocalName(road) }),
          )}
        </Text>
      </Column>
      <Row>
        <Badge icon="time-outline" label={t('typicalTime')} />
      </Row>
    </Column>
  );
}
