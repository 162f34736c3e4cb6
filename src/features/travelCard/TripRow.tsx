import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, Text, type IconName } from '../../components/ui';
import type { CardTrip } from '../../lib/cardReading';
import { formatFare, joinDetails } from '../../lib/format';
import { formatClockTime } from '../../lib/singaporeTime';

const TRIP_ICONS: Record<CardTrip['kind'], IconName> = {
  bus: 'bus-outline',
  rail: 'subway-outline',
  topup: 'add',
  other: 'receipt-outline',
};

function TripAmount({ amountCents }: Pick<CardTrip, 'amountCents'>): ReactElement {
  const { t } = useTranslation('travelCard');
  if (amountCents === undefined) {
    return (
      <Text variant="label" color="textSecondary">
        {t('trips.unknownAmount')}
      </Text>
    );
  }

  const isCredit = amountCents > 0;
  return (
    <Text tabular weight="medium" color={isCredit ? 'good' : 'text'}>
      {`${isCredit ? '+' : ''}${formatFare(amountCents)}`}
    </Text>
  );
}

export function TripRow({ trip }: { trip: CardTrip }): ReactElement {
  const { t } = useTranslation('travelCard');
  const { kind, date, amountCents, serviceNo, stationCodes } = trip;
  const isRefund = kind === 'bus' && (amountCents ?? 0) > 0;

  return (
    <ListItem
      icon={TRIP_ICONS[kind]}
      iconTone={kind === 'topup' ? 'good' : 'accent'}
      title={serviceNo ? t('trips.busService', { serviceNo }) : t(`trips.${kind}`)}
      subtitle={joinDetails(
        formatClockTime(date),
        stationCodes && `${stationCodes.from}–${stationCodes.to}`,
        isRefund && t('trips.refund'),
      )}
      value={<TripAmount amountCents={amountCents} />}
    />
  );
}
