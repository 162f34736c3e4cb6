import type { Intent, ParsedQuery } from '../schemas/query.ts';
import type { Answer, AnswerContext } from './answer.ts';
import { answerAir } from './air/answerAir.ts';
import { answerBike } from './bike/answerBike.ts';
import { answerBusArrival } from './bus/answerBusArrival.ts';
import { answerBusFirstLast } from './bus/answerBusFirstLast.ts';
import { answerCampusShuttle } from './campus/answerCampusShuttle.ts';
import { answerCheckpoint } from './checkpoint/answerCheckpoint.ts';
import { answerCardBalance } from './conversation/answerCardBalance.ts';
import { answerSmallTalk } from './conversation/answerSmallTalk.ts';
import { answerCarPark } from './driving/answerCarPark.ts';
import { answerDrive } from './driving/answerDrive.ts';
import { answerFare } from './journey/answerFare.ts';
import { answerRoute } from './journey/answerRoute.ts';
import { separateScripts } from './phrases.ts';
import { answerNearbyStops } from './places/answerNearbyStops.ts';
import { answerPlaces } from './places/answerPlaces.ts';
import { answerStationCrowd } from './rail/answerStationCrowd.ts';
import { answerStationExits } from './rail/answerStationExits.ts';
import { answerTrainFirstLast } from './rail/answerTrainFirstLast.ts';
import { answerTrainStatus } from './rail/answerTrainStatus.ts';
import { answerTaxi } from './taxi/answerTaxi.ts';
import { answerWeather } from './weather/answerWeather.ts';

type IntentHandler = (query: ParsedQuery, context: AnswerContext) => Answer | Promise<Answer>;

const HANDLERS: Record<Intent, IntentHandler> = {
  busArrival: answerBusArrival,
  busFirstLast: answerBusFirstLast,
  campusShuttle: answerCampusShuttle,
  nearbyStops: answerNearbyStops,
  places: answerPlaces,
  route: answerRoute,
  fare: answerFare,
  drive: answerDrive,
  carPark: answerCarPark,
  trainStatus: answerTrainStatus,
  trainFirstLast: answerTrainFirstLast,
  stationCrowd: answerStationCrowd,
  stationExits: answerStationExits,
  weather: answerWeather,
  air: answerAir,
  checkpoint: answerCheckpoint,
  taxi: answerTaxi,
  bike: answerBike,
  cardBalance: answerCardBalance,
  greeting: answerSmallTalk,
  thanks: answerSmallTalk,
  help: answerSmallTalk,
  rude: answerSmallTalk,
  outOfScope: answerSmallTalk,
};

export async function answerQuery(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const answer = await HANDLERS[query.intent](query, context);
  return context.lang === 'zh' ? { ...answer, text: separateScripts(answer.text) } : answer;
}
