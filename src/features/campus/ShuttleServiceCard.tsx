import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, TitleRow } from '../../components/ui';

import { ShuttleBadge } from './ShuttleBadge';
import { ShuttleTimes, type ShuttleServiceProps } from './ShuttleTimes';
import { useShuttleName } from './useShuttleName';

export function ShuttleServiceCard({ service, sourceTime }: ShuttleServiceProps): ReactElement {
  const { t } = useTranslation('campus');
  const getShuttleName = useShuttleName();
  const { routeId, nextStopName } = service;

  return (
    <Card testID={`shuttle-${routeId}`}>
      <TitleRow
        leading={<ShuttleBadge service={service} />}
        title={getShuttleName(service)}
        subtitle={nextStopName && t('nextStop', { name: nextStopName })}
      />
      <ShuttleTimes service={service} sourceTime={sourceTime} />
    </Card>
  );
}
