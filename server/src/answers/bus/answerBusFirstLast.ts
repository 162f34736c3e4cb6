import {
  getDestinationName,
  isTerminating,
  preferBoardableCalls,
} from '../../domain/bus/headings.ts';
import { findNextFirstBus, findOverallWindow } from '../../domain/bus/operatingHours.ts';
import type { BusCall, OperatingWindow } from '../../domain/bus/types.ts';
import {
  getCalendarDate,
  getMinuteOfDate,
  getServiceDate,
  getTimeAtMinute,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatRelativeDay, formatTimeOfDay, joinSentences } from '../phrases.ts';
import { answerAtStop } from './answerAtStop.ts';
import { BUS_REPLIES, type BusSubject } from './busReplies.ts';

/** A last bus that is at most this close gets a countdown. */
const COUNTDOWN_MINUTES = 60;
const EVENING_START_MINUTE = 18 * 60;

interface HoursContext extends AnswerContext {
  firstOrLast: ParsedQuery['firstOrLast'];
  serviceDate: IsoDate;
  /** The current time in whole minutes of `serviceDate`; negative for a future date. */
  currentMinute: number;
}

function describeWindow(bus: BusSubject, window: OperatingWindow, context: HoursContext): string {
  const { firstOrLast, serviceDate, currentMinute, now, lang } = context;
  const replies = BUS_REPLIES[lang];
  const firstTime = formatTimeOfDay(getTimeAtMinute(serviceDate, window.firstMinute));
  const lastTime = formatTimeOfDay(getTimeAtMinute(serviceDate, window.lastMinute));
  const day = formatRelativeDay(serviceDate, now, lang);

  if (!firstOrLast) return replies.operatingHours(bus, day, firstTime, lastTime);
  if (firstOrLast === 'first') {
    return window.firstMinute < currentMinute
      ? replies.firstBusGone(bus, firstTime)
      : replies.firstBus(bus, day, firstTime);
  }
  const minutesLeft = window.lastMinute - currentMinute;
  if (minutesLeft < 0) return replies.lastBusGone(bus, lastTime);
  if (minutesLeft <= COUNTDOWN_MINUTES) return replies.lastBusSoon(bus, lastTime, minutesLeft);
  const isTonight = currentMinute >= 0 && window.lastMinute >= EVENING_START_MINUTE;
  return replies.lastBus(bus, isTonight ? replies.tonight : day, lastTime);
}

function describeNextStart(calls: readonly BusCall[], context: HoursContext): string | undefined {
  const { services, serviceDate, currentMinute, now, lang } = context;
  const searchStart = getTimeAtMinute(serviceDate, Math.max(currentMinute, 0));
  const firstBus = findNextFirstBus(calls, services.calendar, searchStart);
  if (!firstBus) return undefined;
  const day = formatRelativeDay(getCalendarDate(firstBus), now, lang);
  return BUS_REPLIES[lang].nextStart(day, formatTimeOfDay(firstBus));
}

function describeHours(bus: BusSubject, calls: readonly BusCall[], context: HoursContext): string {
  const { services, firstOrLast, serviceDate, currentMinute, now, lang } = context;
  const replies = BUS_REPLIES[lang];
  const dayType = services.calendar.getDayType(serviceDate);
  const overallWindow = findOverallWindow(calls, dayType);
  const nextStart = describeNextStart(calls, context);
  if (!overallWindow) {
    if (!nextStart) return replies.noPublishedTimes(bus);
    const day = formatRelativeDay(serviceDate, now, lang);
    return joinSentences([replies.noServiceOnDay(bus, day), nextStart], lang);
  }

  const sentences = calls.map((call) => {
    const window = call.hours[dayType];
    const destination = isTerminating(call) ? undefined : getDestinationName(call);
    return window && describeWindow({ ...bus, destination }, window, context);
  });
  const askedMinute =
    firstOrLast === 'first' ? overallWindow.firstMinute : overallWindow.lastMinute;
  const hasPassed = askedMinute < currentMinute;
  const endsHere = calls.some(isTerminating);
  return joinSentences([...sentences, endsHere ? replies.endsHere : hasPassed && nextStart], lang);
}

export function answerBusFirstLast(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now, lang } = context;
  const { firstOrLast } = query;
  const time = query.time ? new Date(query.time) : now;
  // At 00:20, "last bus" means the service day that is ending and "first bus" the one to come.
  const serviceDate = firstOrLast === 'first' ? getCalendarDate(time) : getServiceDate(time);
  const currentMinute = Math.floor(getMinuteOfDate(serviceDate, now));
  const hoursContext = { ...context, firstOrLast, serviceDate, currentMinute };

  return answerAtStop(query, context, {
    serviceDate,
    describeArrivals: ({ serviceNo, stopCode, stopName }) => {
      if (!serviceNo) {
        const day = formatRelativeDay(serviceDate, now, lang);
        return BUS_REPLIES[lang].allOperatingHours(stopName, day);
      }
      const calls = preferBoardableCalls(services.busNetwork.listCalls(stopCode, serviceNo));
      return describeHours({ serviceNo, stopName }, calls, hoursContext);
    },
  });
}
