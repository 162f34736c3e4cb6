import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '../../components/ui';
import type { RailLine, StationDetail } from '../../lib/apiSchema.generated';
import { STATE_STYLES } from './lineStatus';

export interface StationProps {
  station: StationDetail;
}

export function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" color="textSecondary">
      {text}
    </Text>
  );
}

export function LiftOutages({ station }: StationProps): ReactElement | ReactElement[] {
  const { t } = useTranslation('rail');
  if (station.liftOutages.length === 0) {
    return (
      <Note text={t(station.liftFeedStatus === 'live' ? 'noLiftOutages' : 'liftOutagesUnknown')} />
    );
  }
  return station.liftOutages.map(({ description }, index) => (
    <Banner key={index} icon="construct-outline" message={t('liftOutage', { description })} />
  ));
}

interface LineIncidentsProps extends StationProps {
  onSelectLine?: (line: RailLine) => void;
}

export function LineIncidents({ station, onSelectLine }: LineIncidentsProps): ReactElement[] {
  const { t } = useTranslation(['rail', 'common']);
  return station.incidents.map(({ line, status }) => (
    <Banner
      key={line}
      {...STATE_STYLES[status]}
      message={t(`incidents.${status}`, { line: t(`common:lines.${line}`) })}
      action={onSelectLine && { label: t('incidentDetails'), onPress: () => onSelectLine(line) }}
    />
  ));
}
