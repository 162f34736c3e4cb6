import { getDestinationName, isTerminating } from '../../domain/bus/headings.ts';
import type { BusStop } from '../../domain/bus/types.ts';
import type { PlaceChoice } from '../../domain/language/interpretation.ts';
import { findNearestStation } from '../../domain/rail/stations.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { getLocalName } from '../phrases.ts';
import { CONVERSATION_REPLIES } from './conversationReplies.ts';

const MAX_DESTINATION_COUNT = 2;
const NEAR_STATION_METERS = 2000;

function joinDetails(details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Says where the service goes from `stop`, or where any bus goes when it does not call there. */
function describeDirection(
  stop: BusStop,
  serviceNo: string | undefined,
  { services: { busNetwork }, lang }: AnswerContext,
): string | undefined {
  const serviceNos = busNetwork.listServiceNos(stop.code);
  const calls = (serviceNo && serviceNos.includes(serviceNo) ? [serviceNo] : serviceNos).flatMap(
    (number) => busNetwork.listCalls(stop.code, number),
  );
  if (calls.length === 0) return undefined;
  const destinations = new Set(
    calls.filter((call) => !isTerminating(call)).map(getDestinationName),
  );
  const replies = CONVERSATION_REPLIES[lang];
  if (destinations.size === 0) return replies.endsHere;
  return replies.towards([...destinations].slice(0, MAX_DESTINATION_COUNT).join(' / '));
}

export function offerStops(stops: BusStop[], query: ParsedQuery, context: AnswerContext): Answer {
  const replies = CONVERSATION_REPLIES[context.lang];
  const options = stops.map((stop) => ({
    label: stop.name,
    detail: joinDetails([
      stop.roadName,
      stop.code,
      describeDirection(stop, query.serviceNo, context),
    ]),
    query: { ...query, stopCode: stop.code },
  }));
  const text = query.serviceNo ? replies.whichStopOfService(query.serviceNo) : replies.whichStop;
  return { text, cards: [], clarification: { kind: 'picker', options } };
}

export function offerPlaces(choices: PlaceChoice[], { lang }: AnswerContext): Answer {
  const replies = CONVERSATION_REPLIES[lang];
  const options = choices.map(({ entry, query }) => {
    const station = findNearestStation(entry, NEAR_STATION_METERS);
    const vicinity = station && replies.nearStation(getLocalName(station, lang));
    return {
      label: getLocalName(entry, lang),
      detail: joinDetails([entry.address, vicinity]),
      query,
    };
  });
  return { text: replies.whichPlace, cards: [], clarification: { kind: 'picker', options } };
}

export function offerToSavePlace(name: string, { lang }: AnswerContext): Answer {
  return {
    text: CONVERSATION_REPLIES[lang].unknownName(name),
    cards: [],
    clarification: { kind: 'savedPlace', name },
  };
}
