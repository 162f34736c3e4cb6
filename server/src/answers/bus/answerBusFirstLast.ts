import { listUpcomingBuses } from '../../domain/bus/busArrivalService.ts';
import {
  getDestinationName,
  isTerminating,
  preferBoardableCalls,
} from '../../domain/bus/headings.ts';
import { findNextFirstBus, findOverallWindow } from '../../domain/bus/operatingHours.ts';
import type { BusCall, OperatingWindow } from '../../domain/bus/types.ts';
import type { DayType } from '../../domain/calendar/serviceCalendar.ts';
import { getMinuteOfDate, getTimeAtMinute, type IsoDate } from '../../lib/singaporeTime.ts';
import type { BusArrival } from '../../schemas/bus.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import {
  formatRelativeDay,
  formatRelativeNight,
  formatTimeAndDay,
  formatTimeOfDay,
  joinSentences,
} from '../phrases.ts';
import { getAskedServiceDate, getMinutesUntil } from '../times.ts';
import { answerAtStop } from './answerAtStop.ts';
import { BUS_REPLIES } from './busReplies.ts';

/** A last bus that is at most this close gets a countdown. */
const COUNTDOWN_MINUTES = 60;
/** A bus that is reported this long after the last bus was due belongs to another day. */
const MAX_DELAY_MINUTES = 60;
const EVENING_START_MINUTE = 18 * 60;

interface HoursContext extends AnswerContext {
  arrival: BusArrival;
  firstOrLast: ParsedQuery['firstOrLast'];
  serviceDate: IsoDate;
  dayType: DayType;
  /** The current time in whole minutes of `serviceDate`; negative for a future date. */
  currentMinute: number;
}

function getAskedMinute(window: OperatingWindow, { firstOrLast }: HoursContext): number {
  return firstOrLast === 'first' ? window.firstMinute : window.lastMinute;
}

function describeCall(call: BusCall, context: HoursContext): string | undefined {
  const { firstOrLast, serviceDate, dayType, currentMinute, now, lang } = context;
  const window = call.hours[dayType];
  if (!window) return undefined;

  const replies = BUS_REPLIES[lang];
  const destination = isTerminating(call) ? undefined : getDestinationName(call);
  const bus = { serviceNo: call.pattern.serviceNo, stopName: call.stop.name, destination };
  const firstTime = formatTimeOfDay(getTimeAtMinute(serviceDate, window.firstMinute));
  const lastTime = formatTimeOfDay(getTimeAtMinute(serviceDate, window.lastMinute));
  const day = formatRelativeDay(serviceDate, now, lang);

  if (!firstOrLast) return replies.operatingHours(bus, day, firstTime, lastTime);
  if (firstOrLast === 'first') {
    return window.firstMinute < currentMinute
      ? replies.firstBusGone(bus, day, firstTime)
      : replies.firstBus(bus, day, firstTime);
  }
  const minutesLeft = window.lastMinute - currentMinute;
  if (minutesLeft < 0) return replies.lastBusGone(bus, lastTime);
  if (minutesLeft <= COUNTDOWN_MINUTES) return replies.lastBusSoon(bus, lastTime, minutesLeft);
  if (window.lastMinute < EVENING_START_MINUTE) return replies.lastBus(bus, day, lastTime);
  return replies.lastBus(bus, formatRelativeNight(serviceDate, now, lang), lastTime);
}

function describeNextStart(calls: readonly BusCall[], context: HoursContext): string | undefined {
  const { services, firstOrLast, serviceDate, currentMinute, now, lang } = context;
  const replies = BUS_REPLIES[lang];
  const searchStart = getTimeAtMinute(serviceDate, Math.max(currentMinute, 0));
  const firstBus = findNextFirstBus(calls, services.calendar, searchStart);
  if (!firstBus) return undefined;
  const timeAndDay = formatTimeAndDay(firstBus, now, lang);
  return firstOrLast === 'first'
    ? replies.nextFirstBus(timeAndDay)
    : replies.serviceResumes(timeAndDay);
}

/** Once the asked bus is overdue, says what comes next: a late last bus, or the next first bus. */
function describeAlternative(
  calls: readonly BusCall[],
  window: OperatingWindow,
  context: HoursContext,
): string | undefined {
  const { arrival, firstOrLast, currentMinute, now, lang } = context;
  const overdueMinutes = currentMinute - getAskedMinute(window, context);
  if (overdueMinutes <= 0) return undefined;
  const [lateBus] = listUpcomingBuses(arrival.next, arrival.feedStatus, now);
  return lateBus && firstOrLast !== 'first' && overdueMinutes <= MAX_DELAY_MINUTES
    ? BUS_REPLIES[lang].lateBus(getMinutesUntil(lateBus.etaIso, now))
    : describeNextStart(calls, context);
}

function describeServiceHours(serviceNo: string, context: HoursContext): string {
  const { services, arrival, serviceDate, dayType, now, lang } = context;
  const replies = BUS_REPLIES[lang];
  const calls = preferBoardableCalls(services.busNetwork.listCalls(arrival.stopCode, serviceNo));
  const window = findOverallWindow(calls, dayType);
  if (window) {
    const detail = calls.some(isTerminating)
      ? replies.endsHere
      : describeAlternative(calls, window, context);
    return joinSentences([...calls.map((call) => describeCall(call, context)), detail], lang);
  }

  const bus = { serviceNo, stopName: arrival.stopName };
  const nextStart = describeNextStart(calls, context);
  if (!nextStart) return replies.noPublishedTimes(bus);
  const day = formatRelativeDay(serviceDate, now, lang);
  return joinSentences([replies.noServiceOnDay(bus, day), nextStart], lang);
}

/** States the stop's very first or very last departure, of any service. */
function describeStopHours(context: HoursContext): string {
  const { services, arrival, firstOrLast, serviceDate, dayType, now, lang } = context;
  const replies = BUS_REPLIES[lang];
  const calls = arrival.services
    .flatMap(({ serviceNo }) => services.busNetwork.listCalls(arrival.stopCode, serviceNo))
    .filter((call) => !isTerminating(call));
  const window = findOverallWindow(calls, dayType);
  if (!firstOrLast || !window) {
    return replies.allOperatingHours(arrival.stopName, formatRelativeDay(serviceDate, now, lang));
  }

  const askedMinute = getAskedMinute(window, context);
  const call = calls.find(
    ({ hours }) => hours[dayType] && getAskedMinute(hours[dayType], context) === askedMinute,
  );
  const detail = describeAlternative(calls, window, context) ?? replies.ofAnyService[firstOrLast];
  return joinSentences([call && describeCall(call, context), detail], lang);
}

export function answerBusFirstLast(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { services, now } = context;
  const { firstOrLast } = query;
  const serviceDate = getAskedServiceDate(query, now);
  const dayType = services.calendar.getDayType(serviceDate);
  const currentMinute = Math.floor(getMinuteOfDate(serviceDate, now));

  return answerAtStop(query, context, {
    serviceDate,
    describeCard: ({ payload: arrival }) => {
      const hoursContext = {
        ...context,
        arrival,
        firstOrLast,
        serviceDate,
        dayType,
        currentMinute,
      };
      return arrival.serviceNo
        ? describeServiceHours(arrival.serviceNo, hoursContext)
        : describeStopHours(hoursContext);
    },
  });
}
