import type { ReactElement } from 'react';

import { ServiceBadge } from '../../components/transit';
import { Badge } from '../../components/ui';

/** A stop in the city has over 30 services, which its arrivals screen lists. */
const MAX_BADGE_COUNT = 5;

export function ServiceBadges({ serviceNos }: { serviceNos: string[] }): ReactElement {
  const omittedCount = serviceNos.length - MAX_BADGE_COUNT;

  return (
    <>
      {serviceNos.slice(0, MAX_BADGE_COUNT).map((serviceNo) => (
        <ServiceBadge key={serviceNo} serviceNo={serviceNo} />
      ))}
      {omittedCount > 0 && <Badge label={`+${omittedCount}`} />}
    </>
  );
}
