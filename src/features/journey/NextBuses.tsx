import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useBusArrivals } from '../../hooks/useBusArrivals';
import { useLanguage } from '../../i18n';
import type { BusLeg, RouteOption } from '../../lib/apiSchema.generated';
import type { StackNavigation } from '../../lib/routes';
import { createStylesHook, radius, spacing } from '../../theme';

import { BusSchedule } from './BusSchedule';
import { listReachableBuses } from './legs';
import { NextBusRow } from './NextBusRow';

const MAX_BUS_COUNT = 2;

interface NextBusesProps {
  option: RouteOption;
  leg: BusLeg;
  /** When the route was planned. Its estimate is shown until the stop's arrivals load. */
  sourceTime: string;
}

/** The live arrivals for the first ride. A tap opens the stop. */
export function NextBuses({ option, leg, sourceTime }: NextBusesProps): ReactElement {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const lang = useLanguage();
  const navigation = useNavigation<StackNavigation>();
  const { data: arrivals } = useBusArrivals(leg.fromCode);
  const estimates = arrivals?.payload.next ?? (leg.nextBus ? [leg.nextBus] : []);
  const buses = listReachableBuses(option, leg, estimates).slice(0, MAX_BUS_COUNT);

  return (
    <Touchable
      onPress={() => navigation.navigate('BusArrivals', { stopCode: leg.fromCode, lang })}
      style={styles.panel}
    >
      <Row gap="xs">
        <Text fill variant="caption" color="textSecondary">
          {t(buses.length > 0 ? 'nextBuses' : 'noLiveTime')}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
      {buses.map((bus, index) => (
        <NextBusRow key={index} bus={bus} sourceTime={arrivals?.sourceTime ?? sourceTime} />
      ))}
      {buses.length === 0 && <BusSchedule leg={leg} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
}));
