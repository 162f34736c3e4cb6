import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse, Row, Text, Touchable } from '../../components/ui';
import type { Bookmark } from '../../lib/bookmark';
import type { StackNavigation } from '../../lib/routes';
import { createStylesHook, FIXED_AREA_FONT_SCALE, radius, spacing, typography } from '../../theme';
import { describeEta, formatEta } from '../arrivals/arrivalText';
import type { UpcomingBus } from '../arrivals/serviceArrivals';
import { useDepartures } from './useDepartures';

export function CommuteTile({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation('arrivals');
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation>();
  const departures = useDepartures(bookmark);
  const { label, stopCode, serviceNo } = bookmark;
  const { buses = [], note } = departures ?? {};
  const spokenBuses = buses.map((bus) =>
    t('spokenDeparture', { serviceNo: bus.serviceNo, eta: describeEta(bus.eta, t) }),
  );

  return (
    <Touchable
      aria-label={[label, ...spokenBuses, note].filter(Boolean).join(', ')}
      aria-busy={!departures}
      onPress={() => navigation.navigate('BusArrivals', { stopCode, serviceNo })}
      style={styles.tile}
    >
      <TileText>{label}</TileText>
      <Row gap="md" style={styles.departures}>
        {!departures && <Pulse style={styles.skeleton} />}
        {buses.map((bus, index) => (
          <Departure key={index} bus={bus} isLaterBus={serviceNo !== undefined && index > 0} />
        ))}
        {note !== undefined && <TileText color="onHeader">{note}</TileText>}
      </Row>
    </Touchable>
  );
}

function Departure({ bus, isLaterBus }: { bus: UpcomingBus; isLaterBus: boolean }): ReactElement {
  const { t } = useTranslation('arrivals');
  const styles = useStyles();
  const eta = formatEta(bus.eta, t);

  if (isLaterBus) return <TileText>{t('then', { times: eta })}</TileText>;
  return (
    <Row gap="sm">
      <View style={styles.plate}>
        <TileText variant="label" weight="medium" color="header">
          {bus.serviceNo}
        </TileText>
      </View>
      <TileText variant="title" color="onHeader" tabular>
        {eta}
        {bus.eta.kind === 'minutes' && <TileText> {t('minuteUnit')}</TileText>}
      </TileText>
    </Row>
  );
}

function TileText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="caption"
      color="onHeaderSecondary"
      maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: 148,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.headerRaised,
  },
  departures: { minHeight: typography.title.lineHeight },
  plate: {
    minWidth: 32,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.onHeader,
  },
  skeleton: { width: 96, height: 20, borderRadius: radius.control, backgroundColor: colors.header },
}));
