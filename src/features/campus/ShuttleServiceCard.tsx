import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '../../components/ui';
import { ShuttleBadge } from './ShuttleBadge';
import { ShuttleTimes, type ShuttleServiceProps } from './ShuttleTimes';
import { useShuttleName } from './useShuttleName';

export function ShuttleServiceCard({ service, sourceTime }: ShuttleServiceProps): ReactElement {
  const { t } = useTranslation('campus');
  const getShuttleName = useShuttleName();
  const { routeId, nextStopName } = service;

  return (
    <Card testID={`shuttle-${routeId}`}>
      <Row gap="md">
        <ShuttleBadge service={service} />
        <Column fill>
          <Text weight="medium">{getShuttleName(service)}</Text>
          {nextStopName !== undefined && (
            <Text variant="label" color="textSecondary">
              {t('nextStop', { name: nextStopName })}
            </Text>
          )}
        </Column>
      </Row>
      <ShuttleTimes service={service} sourceTime={sourceTime} />
    </Card>
  );
}
