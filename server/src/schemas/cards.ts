import { z } from 'zod';
import { airCardSchema } from './air.ts';
import { bikeCardSchema } from './bike.ts';
import { busArrivalCardSchema } from './bus.ts';
import { shuttleCardSchema } from './campus.ts';
import { cardFields } from './cardFields.ts';
import { checkpointCardSchema } from './checkpoint.ts';
import { driveCardSchema } from './driving.ts';
import { routeCardSchema } from './journey.ts';
import { placesCardSchema } from './places.ts';
import { stationCardSchema } from './station.ts';
import { taxiCardSchema } from './taxi.ts';
import { trainStatusCardSchema } from './trainStatus.ts';
import { weatherCardSchema } from './weather.ts';

const cardReaderCardSchema = z
  .object({ type: z.literal('card'), payload: z.object({}), ...cardFields })
  .meta({ id: 'CardReaderCard', description: 'Opens the travel-card reader on the phone' });

export const answerCardSchema = z
  .discriminatedUnion('type', [
    busArrivalCardSchema,
    shuttleCardSchema,
    routeCardSchema,
    driveCardSchema,
    trainStatusCardSchema,
    stationCardSchema,
    weatherCardSchema,
    airCardSchema,
    checkpointCardSchema,
    taxiCardSchema,
    bikeCardSchema,
    placesCardSchema,
    cardReaderCardSchema,
  ])
  .meta({ id: 'AnswerCard' });
