import { getCalendarDate, MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { BusArrivalsResponse, BusEstimate } from '../../schemas/bus.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatRelativeDay, formatTimeOfDay, joinSentences } from '../phrases.ts';
import { answerAtStop } from './answerAtStop.ts';
import { BUS_REPLIES } from './busReplies.ts';

function getMinutesUntil({ etaIso }: BusEstimate, now: Date): number {
  return Math.floor((Date.parse(etaIso) - now.getTime()) / MINUTE_MS);
}

function describeNextBus(
  nextBus: BusEstimate,
  { stopName, next }: BusArrivalsResponse,
  { lang, now }: AnswerContext,
): string[] {
  const replies = BUS_REPLIES[lang];
  const { serviceNo, destinationName: destination } = nextBus;
  const lead = replies.nextBus({ serviceNo, stopName, destination }, getMinutesUntil(nextBus, now));
  if (!nextBus.isLive) return [lead, replies.scheduledEstimate];

  const followingBus = next.find(
    (bus) => bus !== nextBus && bus.serviceNo === serviceNo && bus.destinationName === destination,
  );
  const followingMinutes = followingBus ? getMinutesUntil(followingBus, now) : 0;
  return followingMinutes > 0 ? [lead, replies.followingBus(followingMinutes)] : [lead];
}

function describeNoService(arrivals: BusArrivalsResponse, { lang, now }: AnswerContext): string[] {
  const replies = BUS_REPLIES[lang];
  const { serviceNo, stopName, services } = arrivals;
  const lead = serviceNo
    ? replies.notOperating({ serviceNo, stopName })
    : replies.noneOperating(stopName);
  const [firstBusIso] = services.flatMap(({ nextFirstBusIso }) => nextFirstBusIso ?? []).sort();
  if (!firstBusIso) return [serviceNo ? replies.noPublishedTimes({ serviceNo, stopName }) : lead];

  const firstBus = new Date(firstBusIso);
  const day = formatRelativeDay(getCalendarDate(firstBus), now, lang);
  return [lead, replies.nextFirstBus(day, formatTimeOfDay(firstBus))];
}

function describeEstimates(arrivals: BusArrivalsResponse, context: AnswerContext): string[] {
  const replies = BUS_REPLIES[context.lang];
  const { serviceNo, stopName, services, feedStatus, sourceTime } = arrivals;
  const [nextBus] = arrivals.next;
  if (services.every(({ status }) => status === 'notOperating')) {
    return describeNoService(arrivals, context);
  }
  if (feedStatus === 'stale' && nextBus) {
    return [replies.staleEstimates(formatTimeOfDay(new Date(sourceTime)))];
  }
  if (feedStatus !== 'live') return [replies.liveDataUnavailable];
  if (nextBus) return describeNextBus(nextBus, arrivals, context);
  return [serviceNo ? replies.noEstimate({ serviceNo, stopName }) : replies.noEstimates(stopName)];
}

function describeBoarding(
  arrivals: BusArrivalsResponse,
  { topic }: ParsedQuery,
  { lang }: AnswerContext,
): string | undefined {
  const replies = BUS_REPLIES[lang];
  const service = arrivals.services.find(({ serviceNo }) => serviceNo === arrivals.serviceNo);
  if (!service) return undefined;
  if (service.endsHere) return replies.endsHere;
  if (topic !== 'berth') return undefined;
  return service.berth ? replies.berth(service.berth) : replies.unknownBerth;
}

export function answerBusArrival(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  return answerAtStop(query, context, {
    describeArrivals: (arrivals) => {
      const [lead, detail] = describeEstimates(arrivals, context);
      const boarding = describeBoarding(arrivals, query, context);
      return joinSentences([lead, boarding ?? detail], context.lang);
    },
  });
}
