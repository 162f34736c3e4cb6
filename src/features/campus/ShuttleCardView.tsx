import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Chip, Column, Divider, Row, Text, ValueRow } from '../../components/ui';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { PublicBusStop, ShuttleCard } from '../../lib/apiSchema.generated';
import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

import { PublicBuses } from './PublicBuses';
import { ShuttleBadge } from './ShuttleBadge';
import { ShuttleEta } from './ShuttleEta';
import { formatHours, formatStatus } from './shuttleText';
import { ShuttleTimes, type ShuttleServiceProps } from './ShuttleTimes';

const MAX_ROW_COUNT = 4;

/** Whether `stop` has a service that no nearer one has. The detail screen lists every stop. */
function hasNewService(stop: PublicBusStop, index: number, stops: PublicBusStop[]): boolean {
  const nearerServices = stops.slice(0, index).flatMap(({ services }) => services);
  const nearerServiceNos = nearerServices.map(({ serviceNo }) => serviceNo);
  return stop.services.some(({ serviceNo }) => !nearerServiceNos.includes(serviceNo));
}

export function ShuttleCardView({ card, onPress }: CardProps<'shuttle'>): ReactElement {
  const { t } = useTranslation(['campus', 'common']);
  const showOnMap = useShowOnMap();
  const { campus, stopName, routeId, services, publicStops } = card.payload;
  const askedService = services.find((service) => service.routeId === routeId);
  const campusTitle = t(`title.${campus}`);
  const nextStop = askedService?.nextStopName && t('nextStop', { name: askedService.nextStopName });

  return (
    <Column gap="xs">
      <AnswerFrame
        card={card}
        icon={askedService ? undefined : 'school-outline'}
        leading={askedService && <ShuttleBadge service={askedService} />}
        title={stopName ?? campusTitle}
        subtitle={nextStop ?? (stopName && campusTitle)}
        onPress={onPress}
      >
        {askedService ? (
          <ShuttleTimes service={askedService} sourceTime={card.sourceTime} />
        ) : (
          <ShuttleRows card={card} />
        )}
        <Row>
          <Badge icon="time-outline" label={t('estimated')} />
        </Row>
        {publicStops.length > 0 && <Divider />}
        {publicStops.filter(hasNewService).map((stop) => (
          <PublicBuses
            key={stop.stopCode}
            title={t('publicBusesAt', { name: stop.stopName })}
            stop={stop}
            sourceTime={card.sourceTime}
          />
        ))}
      </AnswerFrame>
      <Row>
        <Chip
          icon="map-outline"
          label={t('common:showOnMap')}
          onPress={() => showOnMap({ kind: 'campus', campus, routeId })}
        />
      </Row>
    </Column>
  );
}

function ShuttleRows({ card: { payload, sourceTime } }: { card: ShuttleCard }): ReactElement {
  const { t } = useTranslation('campus');
  const hiddenCount = payload.services.length - MAX_ROW_COUNT;

  return (
    <>
      {payload.services.slice(0, MAX_ROW_COUNT).map((service) => (
        <ShuttleRow key={service.routeId} service={service} sourceTime={sourceTime} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" weight="medium" color="accent">
          {t('moreRoutes', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

function ShuttleRow({ service, sourceTime }: ShuttleServiceProps): ReactElement {
  const { t } = useTranslation('campus');
  const { nextStopName } = service;
  const [etaIso] = service.etaIsos;

  return (
    <ValueRow
      leading={<ShuttleBadge service={service} />}
      value={
        etaIso !== undefined && (
          <ShuttleEta etaIso={etaIso} sourceTime={sourceTime} variant="title" />
        )
      }
    >
      <Text variant="label" weight="medium">
        {formatStatus(service, t)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {etaIso && nextStopName ? t('nextStop', { name: nextStopName }) : formatHours(service, t)}
      </Text>
    </ValueRow>
  );
}
