import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import type { BusLeg } from '../../lib/apiSchema.generated';
import { formatClockTime } from '../../lib/singaporeTime';

/** What the timetable says about a bus for which there is no live estimate. */
export function BusSchedule({ leg: { headwayMin, departureIso } }: { leg: BusLeg }): ReactElement {
  const { t } = useTranslation('journey');

  return (
    <Text variant="label" color="textSecondary">
      {headwayMin
        ? t('scheduledHeadway', { minutes: headwayMin })
        : t('scheduledTime', { time: formatClockTime(departureIso) })}
    </Text>
  );
}
