import { getCalendarDate, getServiceDate, MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { ShuttleService } from '../../schemas/campus.ts';
import type { Lang } from '../../schemas/common.ts';
import type { AnswerContext } from '../answer.ts';
import {
  formatList,
  formatRelativeDay,
  formatTimeOfDay,
  getLocalName,
  joinSentences,
} from '../phrases.ts';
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

/** States the first and last bus on the service day of `time`. */
export function describeHours(subject: ShuttleSubject, time: Date, context: AnswerContext): string {
  const { lang, now } = context;
  const replies = SHUTTLE_REPLIES[lang];
  const shuttle = formatSubject(subject, lang);
  const day = formatRelativeDay(getServiceDate(time), now, lang);
  const services = listSubjectServices(subject, time, context);
  const [firstBus] = services.flatMap((service) => service.firstBus ?? []).sort();
  const [lastBus] = services
    .flatMap((service) => service.lastBus ?? [])
    .sort()
    .reverse();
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
  const [firstBusIso] = services.flatMap(({ nextFirstBusIso }) => nextFirstBusIso ?? []).sort();
  if (!firstBusIso) return lead;

  const firstBus = new Date(firstBusIso);
  const day = formatRelativeDay(getCalendarDate(firstBus), now, lang);
  return joinSentences([lead, replies.nextFirstBus(day, formatTimeOfDay(firstBus))], lang);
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
  const minutes = Math.floor((Date.parse(etaIso) - now.getTime()) / MINUTE_MS);
  return joinSentences(
    [replies.nextShuttle(names, minutes), replies.scheduledEstimate(nextService.headwayMin)],
    lang,
  );
}
