import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, type IconName } from '../../components/ui';
import type { CheckpointConditions, TrafficIncident } from '../../lib/apiSchema.generated';

const INCIDENT_ICONS: Record<TrafficIncident['kind'], IconName> = {
  accident: 'warning-outline',
  breakdown: 'car-outline',
  roadwork: 'construct-outline',
  heavyTraffic: 'speedometer-outline',
  obstruction: 'remove-circle-outline',
  other: 'information-circle-outline',
};

export function IncidentList({ incidents }: Pick<CheckpointConditions, 'incidents'>): ReactElement {
  const { t } = useTranslation('checkpoint');

  return (
    <ListGroup>
      {!incidents && (
        <ListItem
          icon="cloud-offline-outline"
          iconTone="neutral"
          title={t('incidentsUnavailable')}
        />
      )}
      {incidents?.length === 0 && (
        <ListItem icon="checkmark" iconTone="good" title={t('noIncidents')} />
      )}
      {incidents?.map(({ kind, message }, index) => (
        <ListItem
          key={index}
          icon={INCIDENT_ICONS[kind]}
          iconTone="caution"
          title={t(`incidents.${kind}`)}
          subtitle={message ?? undefined}
        />
      ))}
    </ListGroup>
  );
}
