import type { ShuttleArrival } from '../../schemas/campus.ts';
import { campusIdSchema, type Lang } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { getLocalName } from '../phrases.ts';
import { getAskedServiceDate } from '../times.ts';
import { describeHours, describeNextShuttle, formatRouteList } from './describeShuttles.ts';
import { SHUTTLE_REPLIES } from './shuttleReplies.ts';
import { findShuttleSubject, type ShuttleSubject } from './shuttleSubject.ts';

function requestCampus(query: ParsedQuery, lang: Lang): Answer {
  const replies = SHUTTLE_REPLIES[lang];
  const options = campusIdSchema.options.map((campus) => ({
    label: replies.campusName[campus],
    detail: replies.campusFullName[campus],
    query: { ...query, campus },
  }));
  return { text: replies.whichCampus, cards: [], clarification: { kind: 'picker', options } };
}

/** Explains a route or a destination that does not fit the stop. */
function describeMismatch(
  query: ParsedQuery,
  { stop, route }: ShuttleSubject,
  { routeId, services }: ShuttleArrival,
  lang: Lang,
): string | undefined {
  const replies = SHUTTLE_REPLIES[lang];
  if (query.serviceNo && !route) return replies.unknownRoute(query.serviceNo);
  if (!stop || routeId) return undefined;
  if (route) {
    const names = { route: getLocalName(route, lang), stop: stop.name };
    return replies.routeNotAtStop(names, formatRouteList(services, lang));
  }
  return query.to && replies.noDirectRoute(stop.name, getLocalName(query.to, lang));
}

export async function answerCampusShuttle(
  query: ParsedQuery,
  context: AnswerContext,
): Promise<Answer> {
  const { services, lang, now } = context;
  const subject = findShuttleSubject(query, context);
  if (!subject) return requestCampus(query, lang);

  const card = await services.campus.getArrivals(subject.campus, subject.stop?.id);
  const askedService = card.payload.services.find(({ routeId }) => routeId === subject.route?.id);
  const payload = { ...card.payload, routeId: askedService?.routeId };
  const isAboutHours = query.firstOrLast !== undefined || query.time !== undefined;
  const text =
    describeMismatch(query, subject, payload, lang) ??
    (isAboutHours
      ? describeHours(subject, getAskedServiceDate(query, now), context)
      : describeNextShuttle(subject, context));
  return { text, cards: [{ ...card, payload }] };
}
