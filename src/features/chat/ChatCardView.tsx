import type { ReactElement } from 'react';

import type { CardProps, CardType } from '../../lib/chatCard';
import { BusArrivalCardView } from '../arrivals/BusArrivalCardView';
import { BikeCardView } from '../bike/BikeCardView';
import { ShuttleCardView } from '../campus/ShuttleCardView';
import { CheckpointCardView } from '../checkpoint/CheckpointCardView';
import { DriveCardView } from '../driving/DriveCardView';
import { RouteCardView } from '../journey/RouteCardView';
import { PlacesCardView } from '../places/PlacesCardView';
import { StationCardView } from '../rail/StationCardView';
import { TrainStatusCardView } from '../rail/TrainStatusCardView';
import { TaxiCardView } from '../taxi/TaxiCardView';
import { TravelCardView } from '../travelCard/TravelCardView';
import { AirCardView } from '../weather/AirCardView';
import { WeatherCardView } from '../weather/WeatherCardView';

export function ChatCardView({ card, ...props }: CardProps<CardType>): ReactElement {
  switch (card.type) {
    case 'busArrival':
      return <BusArrivalCardView card={card} {...props} />;
    case 'trainStatus':
      return <TrainStatusCardView card={card} {...props} />;
    case 'station':
      return <StationCardView card={card} {...props} />;
    case 'route':
      return <RouteCardView card={card} {...props} />;
    case 'drive':
      return <DriveCardView card={card} {...props} />;
    case 'places':
      return <PlacesCardView card={card} {...props} />;
    case 'weather':
      return <WeatherCardView card={card} {...props} />;
    case 'air':
      return <AirCardView card={card} {...props} />;
    case 'checkpoint':
      return <CheckpointCardView card={card} {...props} />;
    case 'taxi':
      return <TaxiCardView card={card} {...props} />;
    case 'bike':
      return <BikeCardView card={card} {...props} />;
    case 'shuttle':
      return <ShuttleCardView card={card} {...props} />;
    case 'card':
    case 'cardReading':
      return <TravelCardView card={card} {...props} />;
  }
}
