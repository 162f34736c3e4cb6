import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text, Tile } from '../../components/ui';
import { spacing, typography } from '../../theme';

import { describeBus, EMPTY_VALUE } from './arrivalText';
import { DeckIcon, WheelchairIcon } from './BusIcons';
import { EtaValue } from './EtaValue';
import { EstimateBadge } from './LoadBadge';
import type { ServiceArrivals, UpcomingBus } from './serviceArrivals';
import { ServiceStatus } from './ServiceStatus';

interface BusTileProps {
  bus: UpcomingBus | undefined;
  isNext: boolean;
  showsDestination: boolean;
}

const TILE_INDEXES = [0, 1, 2];

/** The next three buses of a service side by side, or the reason that there are none. */
export function BusTiles({ service }: { service: ServiceArrivals }): ReactElement {
  if (service.buses.length === 0) {
    return (
      <Row>
        <Tile>
          <ServiceStatus service={service} />
        </Tile>
      </Row>
    );
  }
  return (
    <Row wrap align="stretch" gap="xs">
      {TILE_INDEXES.map((index) => (
        <BusTile
          key={index}
          bus={service.buses[index]}
          isNext={index === 0}
          showsDestination={service.destinationNames.length > 1}
        />
      ))}
    </Row>
  );
}

function BusTile({ bus, isNext, showsDestination }: BusTileProps): ReactElement {
  const { t } = useTranslation('arrivals');

  if (!bus) {
    return (
      <Tile label={t('noEstimate')}>
        <Row fill>
          <Text variant="title" color="textSecondary">
            {EMPTY_VALUE}
          </Text>
        </Row>
      </Tile>
    );
  }

  return (
    <Tile label={describeBus(bus, t)}>
      <Row style={styles.eta}>
        <EtaValue eta={bus.eta} isLive={bus.isLive} variant={isNext ? 'display' : 'title'} />
      </Row>
      <EstimateBadge bus={bus} />
      <Row wrap gap="xs" justify="center">
        {bus.deck && <DeckIcon deck={bus.deck} />}
        {bus.deck && (
          <Text variant="caption" color="textSecondary">
            {t(`deck.${bus.deck}`)}
          </Text>
        )}
        {bus.wheelchair && <WheelchairIcon />}
      </Row>
      {showsDestination && (
        <Text variant="caption" style={styles.destination}>
          {t('destination', { name: bus.destinationName })}
        </Text>
      )}
      {bus.visitNumber > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('secondVisit')}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  eta: { minHeight: typography.display.lineHeight },
  destination: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
