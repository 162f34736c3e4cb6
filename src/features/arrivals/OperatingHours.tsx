import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text, Tile } from '../../components/ui';
import type { BusHeading, StopService } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import { formatHhmm } from '../../lib/singaporeTime';
import { EMPTY_VALUE } from './arrivalText';

const HOUR_FIELDS = ['firstBus', 'lastBus'] as const;

function formatBusTime(hhmm: string | null): string {
  return hhmm === null ? EMPTY_VALUE : formatHhmm(hhmm);
}

/** The first and last bus in one line, or one line per heading when the service has several. */
export function OperatingHours({ service }: { service: StopService }): ReactElement | null {
  const { t } = useTranslation('arrivals');
  if (service.firstBus === null && service.lastBus === null) return null;

  function formatHours({ firstBus, lastBus }: BusHeading | StopService): string {
    return t('hours', { first: formatBusTime(firstBus), last: formatBusTime(lastBus) });
  }

  function formatHeading(heading: BusHeading): string {
    return joinDetails(
      formatHours(heading),
      t('destination', { name: heading.destinationName }),
      heading.visitNumber > 1 && t('secondVisit'),
    );
  }

  const lines =
    service.headings.length > 1 ? service.headings.map(formatHeading) : [formatHours(service)];
  return (
    <Text variant="caption" color="textSecondary">
      {lines.join('\n')}
    </Text>
  );
}

/** The first and last bus as the card's main figures. */
export function OperatingHourTiles({ service }: { service: StopService }): ReactElement {
  const { t } = useTranslation('arrivals');

  return (
    <Column gap="md">
      <Row wrap gap="xs">
        {HOUR_FIELDS.map((field) => (
          <Tile key={field}>
            <Text variant="label" color="textSecondary">
              {t(field)}
            </Text>
            <Text variant="display" tabular>
              {formatBusTime(service[field])}
            </Text>
          </Tile>
        ))}
      </Row>
      {service.headings.length > 1 && <OperatingHours service={service} />}
    </Column>
  );
}
