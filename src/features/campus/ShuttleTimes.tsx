import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Tile } from '../../components/ui';
import type { ShuttleService } from '../../lib/apiSchema.generated';
import { typography } from '../../theme';
import { ShuttleEta } from './ShuttleEta';
import { ShuttleSchedule } from './ShuttleSchedule';

export interface ShuttleServiceProps {
  service: ShuttleService;
  sourceTime: string;
}

/** The next three shuttles of a route side by side, above its schedule. */
export function ShuttleTimes({ service, sourceTime }: ShuttleServiceProps): ReactElement {
  return (
    <>
      {service.etaIsos.length > 0 && (
        <Row wrap align="stretch" gap="xs">
          {service.etaIsos.map((etaIso, index) => (
            <Tile key={etaIso}>
              <Row style={styles.eta}>
                <ShuttleEta
                  etaIso={etaIso}
                  sourceTime={sourceTime}
                  variant={index === 0 ? 'display' : 'title'}
                />
              </Row>
            </Tile>
          ))}
        </Row>
      )}
      <ShuttleSchedule service={service} />
    </>
  );
}

const styles = StyleSheet.create({
  eta: { minHeight: typography.display.lineHeight },
});
