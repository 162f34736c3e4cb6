import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListGroup, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { CardTrip } from '../../lib/cardReading';
import { formatDate } from '../../lib/singaporeTime';
import { spacing } from '../../theme';
import { TripRow } from './TripRow';

/** The trips under a heading for each Singapore date. */
export function TripList({ trips }: { trips: CardTrip[] }): ReactElement[] {
  const language = useLanguage();
  const formatDay = (trip: CardTrip): string => formatDate(trip.date, language);
  const days = [...new Set(trips.map(formatDay))];

  return days.map((day) => (
    <Column key={day} gap="sm" style={styles.day}>
      <Text role="heading" variant="label" weight="medium" color="textSecondary">
        {day}
      </Text>
      <ListGroup>
        {trips
          .filter((trip) => formatDay(trip) === day)
          .map((trip, index) => (
            <TripRow key={index} trip={trip} />
          ))}
      </ListGroup>
    </Column>
  ));
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
});
