import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceBadge } from '../../components/transit';
import { Column, Divider, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { CardProps } from '../../lib/chatCard';
import { joinDetails } from '../../lib/format';
import { AnswerFrame } from '../answers/AnswerFrame';
import { ArrivalActions } from './ArrivalActions';
import { formatDestination } from './arrivalText';
import { BusTiles } from './BusTiles';
import { OperatingHours, OperatingHourTiles } from './OperatingHours';
import { listServiceArrivals, sortByNextBus, type ServiceArrivals } from './serviceArrivals';
import { ServiceRow } from './ServiceRow';

type BusCardProps = CardProps<'busArrival'>;

const MAX_ROW_COUNT = 4;

export function BusArrivalCardView(props: BusCardProps): ReactElement {
  const services = listServiceArrivals(props.card, useNow());
  const onlyService = services.length === 1 ? services[0] : undefined;

  return (
    <Column gap="xs">
      {onlyService ? (
        <ServiceSummary {...props} service={onlyService} />
      ) : (
        <StopSummary {...props} services={services} />
      )}
      <ArrivalActions arrival={props.card.payload} service={onlyService} query={props.query} />
    </Column>
  );
}

function ServiceSummary({
  card,
  query,
  service,
  onPress,
}: BusCardProps & { service: ServiceArrivals }): ReactElement {
  const { t } = useTranslation('arrivals');
  const { stopName, stopCode } = card.payload;
  const berth = service.berth && t('berth', { berth: service.berth });

  return (
    <AnswerFrame
      card={card}
      leading={<ServiceBadge serviceNo={service.serviceNo} size="large" />}
      title={stopName}
      subtitle={joinDetails(stopCode, formatDestination(service, t), berth)}
      onPress={onPress}
    >
      {query?.intent === 'busFirstLast' ? (
        <OperatingHourTiles service={service} />
      ) : (
        <>
          <BusTiles service={service} />
          <OperatingHours service={service} />
        </>
      )}
    </AnswerFrame>
  );
}

function StopSummary({
  card,
  services,
  onPress,
}: BusCardProps & { services: ServiceArrivals[] }): ReactElement {
  const { t } = useTranslation('arrivals');
  const { stopName, stopCode, roadName } = card.payload;
  const visibleServices = sortByNextBus(services).slice(0, MAX_ROW_COUNT);
  const hiddenCount = services.length - visibleServices.length;

  return (
    <AnswerFrame
      card={card}
      icon="bus-outline"
      title={stopName}
      subtitle={joinDetails(stopCode, roadName)}
      onPress={onPress}
    >
      {visibleServices.map((service) => (
        <Fragment key={service.serviceNo}>
          <Divider />
          <ServiceRow service={service} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" weight="medium" color="accent">
          {t('moreServices', { count: hiddenCount })}
        </Text>
      )}
    </AnswerFrame>
  );
}
