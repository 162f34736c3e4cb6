import { listUpcomingBuses } from '../../domain/bus/busArrivalService.ts';
import type { BusArrival, BusArrivalCard, BusEstimate } from '../../schemas/bus.ts';
import type { Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext, Sentences } from '../answer.ts';
import { formatTimeAndDay, joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { findEarliestTime, getMinutesUntil } from '../times.ts';
import { answerAtStop } from './answerAtStop.ts';
import { BUS_REPLIES } from './busReplies.ts';
import { describeHeadway, describeVehicle } from './describeService.ts';

function describeNextBus(
  { serviceNo, destinationName, etaIso }: BusEstimate,
  { stopCode, stopName }: BusArrival,
  { services, lang, now }: AnswerContext,
): string {
  const replies = BUS_REPLIES[lang];
  const calls = services.busNetwork.listCalls(stopCode, serviceNo);
  const startsHere = calls.some(({ position }) => position === 0);
  const bus = { serviceNo, stopName, destination: destinationName };
  const minutes = getMinutesUntil(etaIso, now);
  return startsHere ? replies.nextDeparture(bus, minutes) : replies.nextArrival(bus, minutes);
}

/** Prefers another service or direction, since the user may not be waiting for `nextBus`. */
function describeLaterBus(
  nextBus: BusEstimate,
  laterBuses: BusEstimate[],
  { lang, now }: AnswerContext,
): string | undefined {
  const replies = BUS_REPLIES[lang];
  const otherBus = laterBuses.find(
    (bus) => bus.serviceNo !== nextBus.serviceNo || bus.destinationName !== nextBus.destinationName,
  );
  if (otherBus) {
    const { serviceNo, destinationName: destination, etaIso } = otherBus;
    return replies.otherBus({ serviceNo, destination }, getMinutesUntil(etaIso, now));
  }
  const [followingBus] = laterBuses;
  return followingBus && replies.followingBus(getMinutesUntil(followingBus.etaIso, now));
}

function describeNoService(arrival: BusArrival, { lang, now }: AnswerContext): Sentences {
  const replies = BUS_REPLIES[lang];
  const { serviceNo, stopName, services } = arrival;
  const lead = serviceNo
    ? replies.notOperating({ serviceNo, stopName })
    : replies.noneOperating(stopName);
  const firstBus = findEarliestTime(services.map(({ nextFirstBusIso }) => nextFirstBusIso));
  if (firstBus) return [lead, replies.serviceResumes(formatTimeAndDay(firstBus, now, lang))];
  return [serviceNo ? replies.noPublishedTimes({ serviceNo, stopName }) : lead];
}

function describeNoEstimate(arrival: BusArrival, context: AnswerContext): Sentences {
  const replies = BUS_REPLIES[context.lang];
  const { serviceNo, stopName, services, feedStatus } = arrival;
  if (services.every(({ status }) => status === 'notOperating')) {
    return describeNoService(arrival, context);
  }
  if (feedStatus !== 'live') return [replies.liveDataUnavailable(stopName)];
  return [serviceNo ? replies.noEstimate({ serviceNo, stopName }) : replies.noEstimates(stopName)];
}

function describeBoarding(
  { serviceNo, services }: BusArrival,
  { topic }: ParsedQuery,
  lang: Lang,
): string | undefined {
  const replies = BUS_REPLIES[lang];
  const service = services.find((candidate) => candidate.serviceNo === serviceNo);
  if (service?.endsHere) return replies.endsHere;
  if (topic !== 'berth') return undefined;
  if (service) return service.berth ? replies.berth(service.berth) : replies.unknownBerth;
  return services.some(({ berth }) => berth) ? replies.berthsListed : replies.unknownBerths;
}

function describeArrivals(
  card: BusArrivalCard,
  query: ParsedQuery,
  context: AnswerContext,
): string {
  const { lang, now } = context;
  const arrival = card.payload;
  const boarding = describeBoarding(arrival, query, lang);
  const [nextBus, ...laterBuses] = listUpcomingBuses(arrival.next, arrival.feedStatus, now);
  const headway = query.topic === 'frequency' ? describeHeadway(arrival, context) : undefined;
  if (!nextBus) {
    const [lead, detail] = describeNoEstimate(arrival, context);
    return joinSentences([headway, lead, boarding ?? detail], lang);
  }

  const topicSentence = headway ?? describeVehicle(nextBus, query.topic, lang);
  const lead = describeNextBus(nextBus, arrival, context);
  const staleness = describeStaleness(card, context);
  if (staleness) return joinSentences([topicSentence, lead, staleness, boarding], lang);
  const laterBus = topicSentence ? undefined : describeLaterBus(nextBus, laterBuses, context);
  const detail = nextBus.isLive ? laterBus : BUS_REPLIES[lang].scheduledEstimate;
  return joinSentences([topicSentence, lead, boarding ?? detail], lang);
}

export function answerBusArrival(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  return answerAtStop(query, context, {
    describeCard: (card) => describeArrivals(card, query, context),
  });
}
