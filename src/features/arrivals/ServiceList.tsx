import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Section } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { BusArrivalCard } from '../../lib/apiSchema.generated';
import { listServiceArrivals } from './serviceArrivals';
import { ServiceCard } from './ServiceCard';

interface ServiceListProps {
  card: BusArrivalCard;
  selectedServiceNo?: string;
}

/** Every service of a stop, with the selected one first. */
export function ServiceList({ card, selectedServiceNo }: ServiceListProps): ReactElement {
  const { t } = useTranslation('arrivals');
  const services = listServiceArrivals(card, useNow());
  const selectedService = services.find(({ serviceNo }) => serviceNo === selectedServiceNo);
  const otherCards = services
    .filter((service) => service !== selectedService)
    .map((service) => (
      <ServiceCard key={service.serviceNo} arrival={card.payload} service={service} />
    ));

  if (!selectedService) return <Column gap="md">{otherCards}</Column>;
  return (
    <Column gap="md">
      <ServiceCard arrival={card.payload} service={selectedService} isSelected />
      {otherCards.length > 0 && <Section title={t('otherServices')}>{otherCards}</Section>}
    </Column>
  );
}
