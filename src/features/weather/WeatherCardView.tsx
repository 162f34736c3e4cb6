import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardProps } from '../../lib/chatCard';
import { spacing } from '../../theme';
import { AnswerFrame } from '../answers/AnswerFrame';
import { ForecastRow } from './ForecastSection';
import { ForecastSummary } from './ForecastSummary';
import { useWeatherPlace } from './useWeatherPlace';

export function WeatherCardView({ card, query, onPress }: CardProps<'weather'>): ReactElement {
  const { placeName, areaNote } = useWeatherPlace(card);
  const { selected, forecasts } = card.payload;
  const isOutlook = query?.topic === 'outlook' && !query.time;
  const days = forecasts.filter(({ horizon }) => horizon === 'fourDay');

  return (
    <AnswerFrame
      card={card}
      icon="location-outline"
      title={placeName}
      subtitle={areaNote}
      onPress={onPress}
    >
      {isOutlook ? (
        <View style={styles.outlook}>
          {days.map((day) => (
            <ForecastRow key={day.startIso} forecast={day} />
          ))}
        </View>
      ) : (
        <ForecastSummary forecast={selected} topic={query?.topic} />
      )}
    </AnswerFrame>
  );
}

const styles = StyleSheet.create({
  // List rows have their own padding, which replaces the frame's.
  outlook: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
