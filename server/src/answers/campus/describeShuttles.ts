import {
  getTimeAtMinute,
  SERVICE_DAY_START_MINUTE,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { ShuttleService } from '../../schemas/campus.ts';
import type { Lang } from '../../schemas/common.ts';
import type { AnswerContext } from '../answer.ts';
import {
  formatList,
  formatRelativeDay,
  formatTimeAndDay,
  getLocalName,
  joinSentences,
} from '../phrases.ts';
import { findEarliestTime, getMinutesUntil } from '../times.ts';
import { SHUTTLE_REPLIES } from './shuttleReplies.ts';
import type { ShuttleSubject } from './shuttleSubject.ts';

export function formatRouteList(services: ShuttleService[], lang: Lang): string {
  return formatList(
    services.map((service) => getLocalName(service, lang)),
    lang,
  );
}

function formatSubject({ campus, stop, route }: ShuttleSubject, lang: Lang): string {
  const replies = SHUTTLE_REPLIES[lang];
  if (!stop) return replies.campusShuttle(replies.campusName[campus]);
  if (!route) return replies.stopShuttle(stop.name);
  return replies.routeAtStop({ route: getLocalName(route, lang), stop: stop.name });
}

/** Formats HHmm as HH:mm. */
function insertColon(clockTime: string): string {
  return `${clockTime.slice(0, 2)}:${clockTime.slice(2)}`;
}

function listSubjectServices(
  { campus, stop, route }: ShuttleSubject,
  time: Date,
  { services }: AnswerContext,
): ShuttleService[] {
  return services.campus
    .listServices(campus, stop?.id, time)
    .filter(({ routeId }) => !route || routeId === route.id);
}

/** States the first and last bus of `serviceDate`. */
export function describeHours(
  subject: ShuttleSubject,
  serviceDate: IsoDate,
  context: AnswerContext,
): string {
  const { lang, now } = context;
  const replies = SHUTTLE_REPLIES[lang];
  const shuttle = formatSubject(subject, lang);
  const day = formatRelativeDay(serviceDate, now, lang);
  const dayStart = getTimeAtMinute(serviceDate, SERVICE_DAY_START_MINUTE);
  const services = listSubjectServices(subject, dayStart, context);
  const [firstBus] = services.flatMap((service) => service.firstBus ?? []).sort();
  const lastBuses = services.flatMap((service) => service.lastBus ?? []);
  const lastBus = lastBuses.sort().at(-1);
  if (!firstBus) return replies.noServiceOnDay(shuttle, day);
  if (!lastBus) return replies.hoursWithoutLastBus(shuttle, day, insertColon(firstBus));
  return replies.hours(shuttle, day, insertColon(firstBus), insertColon(lastBus));
}

function describeNoService(
  subject: ShuttleSubject,
  services: ShuttleService[],
  { lang, now }: AnswerContext,
): string {
  const replies = SHUTTLE_REPLIES[lang];
  const shuttle = formatSubject(subject, lang);
  const mayHaveEnded = services.some(({ status }) => status === 'mayHaveEnded');
  const lead = mayHaveEnded ? replies.mayHaveEnded(shuttle) : replies.notOperating(shuttle);
  const firstBus = findEarliestTime(services.map(({ nextFirstBusIso }) => nextFirstBusIso));
  if (!firstBus) return lead;
  return joinSentences([lead, replies.nextFirstBus(formatTimeAndDay(firstBus, now, lang))], lang);
}

/** States the next shuttle, or why there is no estimate of one. */
export function describeNextShuttle(subject: ShuttleSubject, context: AnswerContext): string {
  const { lang, now } = context;
  const replies = SHUTTLE_REPLIES[lang];
  const services = listSubjectServices(subject, now, context);
  const operatingServices = services.filter(({ status }) => status === 'operating');
  const [nextService] = operatingServices;
  if (!nextService) return describeNoService(subject, services, context);
  if (!subject.stop) {
    const routeList = formatRouteList(operatingServices, lang);
    return replies.running(replies.campusName[subject.campus], routeList);
  }

  const names = { route: getLocalName(nextService, lang), stop: subject.stop.name };
  const [etaIso] = nextService.etaIsos;
  if (!etaIso || nextService.headwayMin === null) return replies.unknownHeadway(names);
  const minutes = getMinutesUntil(etaIso, now);
  return joinSentences(
    [replies.nextShuttle(names, minutes), replies.scheduledEstimate(nextService.headwayMin)],
    lang,
  );
}
