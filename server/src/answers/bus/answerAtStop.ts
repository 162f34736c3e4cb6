import type { IsoDate } from '../../lib/singaporeTime.ts';
import type { BusArrivalsResponse } from '../../schemas/bus.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { requestLocation } from '../locationRequest.ts';
import { formatList } from '../phrases.ts';
import { BUS_REPLIES } from './busReplies.ts';

interface StopAnswerOptions {
  serviceDate?: IsoDate;
  describeArrivals: (arrivals: BusArrivalsResponse) => string;
}

/** Builds a stop's arrival card, and handles a stop or a service that does not match the data. */
export async function answerAtStop(
  { stopCode, serviceNo }: ParsedQuery,
  { services: { busNetwork, busArrivals }, lang }: AnswerContext,
  { serviceDate, describeArrivals }: StopAnswerOptions,
): Promise<Answer> {
  const replies = BUS_REPLIES[lang];
  if (!stopCode) {
    return serviceNo && !busNetwork.findServiceNo(serviceNo)
      ? { text: replies.unknownService(serviceNo), cards: [] }
      : requestLocation(lang);
  }
  if (!busNetwork.findStop(stopCode)) return { text: replies.unknownStop(stopCode), cards: [] };

  const arrivals = await busArrivals.getArrivals(stopCode, { serviceNo, serviceDate });
  const { sourceTime, ...payload } = arrivals;
  const cards: Answer['cards'] = [{ type: 'busArrival', payload, sourceTime, isEstimate: true }];
  if (serviceNo && !arrivals.serviceNo) {
    const serviceList = formatList(busNetwork.listServiceNos(stopCode), lang);
    const text = replies.serviceNotAtStop({ serviceNo, stopName: arrivals.stopName }, serviceList);
    return { text, cards };
  }
  return { text: describeArrivals(arrivals), cards };
}
