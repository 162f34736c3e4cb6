import { filterOrKeepAll } from '../../lib/collections.ts';
import type { IsoDate } from '../../lib/singaporeTime.ts';
import type { BusArrival, BusArrivalCard } from '../../schemas/bus.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { requestLocation } from '../locationRequest.ts';
import { formatList, joinSentences } from '../phrases.ts';
import { BUS_REPLIES } from './busReplies.ts';

/** A large interchange has twice as many, and its card lists them. */
const MAX_LISTED_SERVICE_COUNT = 20;

interface StopAnswerOptions {
  serviceDate?: IsoDate;
  describeCard: (card: BusArrivalCard) => string;
}

/** Drops the services that only set down at the stop, unless there are no others. */
function preferBoardableServices(arrival: BusArrival): BusArrival {
  const services = filterOrKeepAll(arrival.services, ({ endsHere }) => !endsHere);
  const serviceNos = new Set(services.map(({ serviceNo }) => serviceNo));
  const next = arrival.next.filter(({ serviceNo }) => serviceNos.has(serviceNo));
  return { ...arrival, services, next };
}

function describeMissingService(
  serviceNo: string,
  { stopName, services }: BusArrival,
  { services: { busNetwork }, lang }: AnswerContext,
): string {
  const replies = BUS_REPLIES[lang];
  const lead = busNetwork.findServiceNo(serviceNo)
    ? replies.serviceNotAtStop({ serviceNo, stopName })
    : replies.unknownServiceAtStop({ serviceNo, stopName });
  const serviceNos = services
    .filter(({ endsHere }) => !endsHere)
    .map((service) => service.serviceNo);
  if (serviceNos.length === 0) return lead;
  const alternatives =
    serviceNos.length > MAX_LISTED_SERVICE_COUNT
      ? replies.serviceCount(services.length)
      : replies.services(formatList(serviceNos, lang));
  return joinSentences([lead, alternatives], lang);
}

/** Builds a stop's arrival card, and handles a stop or a service that does not match the data. */
export async function answerAtStop(
  { stopCode, serviceNo }: ParsedQuery,
  context: AnswerContext,
  { serviceDate, describeCard }: StopAnswerOptions,
): Promise<Answer> {
  const { busNetwork, busArrivals } = context.services;
  const replies = BUS_REPLIES[context.lang];
  if (!stopCode) {
    return serviceNo && !busNetwork.findServiceNo(serviceNo)
      ? { text: replies.unknownService(serviceNo), cards: [] }
      : requestLocation(context.lang);
  }
  if (!busNetwork.findStop(stopCode)) return { text: replies.unknownStop(stopCode), cards: [] };

  const arrivals = await busArrivals.getArrivals(stopCode, { serviceNo, serviceDate });
  const { sourceTime, ...payload } = arrivals;
  const card: BusArrivalCard = { type: 'busArrival', payload, sourceTime, isEstimate: true };
  const text =
    serviceNo && !payload.serviceNo
      ? describeMissingService(serviceNo, payload, context)
      : describeCard({ ...card, payload: preferBoardableServices(payload) });
  return { text, cards: [card] };
}
