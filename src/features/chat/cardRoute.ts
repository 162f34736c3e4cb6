import type { ChatCard } from '../../lib/chatCard';
import type { MessageParams, StackParamList } from '../../lib/routes';

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

/** Returns the detail screen that `card` opens. */
export function getCardRoute(card: ChatCard, { lang, query }: MessageParams): StackRoute {
  switch (card.type) {
    case 'busArrival': {
      const { stopCode, serviceNo } = card.payload;
      return { name: 'BusArrivals', params: { stopCode, serviceNo, card, lang } };
    }
    case 'trainStatus':
      return { name: 'TrainStatus', params: { card, lang, query } };
    case 'station':
      return { name: 'Station', params: { card, lang, query } };
    case 'route':
      return { name: 'Route', params: { card, lang, query } };
    case 'drive':
      return { name: 'Drive', params: { card, lang, query } };
    case 'places':
      return { name: 'Places', params: { card, lang, query } };
    case 'weather':
      return { name: 'Weather', params: { card, lang, query } };
    case 'air':
      return { name: 'Air', params: { card, lang, query } };
    case 'checkpoint':
      return { name: 'Checkpoint', params: { card, lang, query } };
    case 'taxi':
      return { name: 'Taxi', params: { card, lang, query } };
    case 'bike':
      return { name: 'Bike', params: { card, lang, query } };
    case 'shuttle': {
      const { campus, stopId } = card.payload;
      return { name: 'Shuttle', params: { campus, stopId, card, lang, query } };
    }
    case 'card':
      return { name: 'CardReader', params: { lang } };
    case 'cardReading':
      return { name: 'CardReader', params: { card, lang } };
  }
}
