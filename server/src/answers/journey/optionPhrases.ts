import { LINES } from '../../domain/rail/lines.ts';
import { getCalendarDate, getServiceDate } from '../../lib/singaporeTime.ts';
import type { Lang } from '../../schemas/common.ts';
import type { BusLeg, Route, RouteOption, TrainLeg } from '../../schemas/journey.ts';
import type { AnswerContext } from '../answer.ts';
import { formatDistance } from '../formatDistance.ts';
import { formatDuration } from '../formatDuration.ts';
import {
  formatRelativeDay,
  formatRelativeNight,
  formatTimeOfDay,
  getLocalName,
} from '../phrases.ts';
import { ROUTE_REPLIES, type OptionPhrases } from './routeReplies.ts';

/** The card lists the rest. */
const MAX_NAMED_SERVICE_COUNT = 3;

export function formatFare(fareCents: number): string {
  return `$${(fareCents / 100).toFixed(2)}`;
}

function nameRide(leg: BusLeg | TrainLeg, lang: Lang): string {
  const replies = ROUTE_REPLIES[lang];
  if (leg.mode === 'mrt') return replies.nameLine(getLocalName(LINES[leg.line], lang));
  const serviceNos = leg.services.map(({ serviceNo }) => serviceNo);
  return replies.nameBuses(serviceNos.slice(0, MAX_NAMED_SERVICE_COUNT));
}

/** A change of trains on one line, as for Changi Airport, is named by its station. */
function nameRides(rides: (BusLeg | TrainLeg)[], lang: Lang): string {
  const replies = ROUTE_REPLIES[lang];
  const names = rides.map((leg, index) =>
    leg.mode === 'mrt' && leg.line === rides[index - 1]?.line
      ? replies.nameConnectingTrain(getBoardingStop(leg, lang))
      : nameRide(leg, lang),
  );
  return replies.joinRides(names);
}

function getBoardingStop(leg: BusLeg | TrainLeg, lang: Lang): string {
  return getLocalName({ name: leg.from, nameZh: leg.fromZh }, lang);
}

export function getOptionPhrases(
  route: Route,
  option: RouteOption,
  { lang, now }: AnswerContext,
): OptionPhrases {
  const rides = option.legs.filter((leg) => leg.mode !== 'walk');
  const [firstRide] = rides;
  const from = getLocalName(route.from, lang);
  const departure = new Date(option.departureIso);
  const fare = formatFare(option.fareCents);
  return {
    from,
    to: getLocalName(route.to, lang),
    rides: nameRides(rides, lang),
    boardingStop: firstRide ? getBoardingStop(firstRide, lang) : from,
    boardingTime: formatTimeOfDay(new Date((firstRide ?? option).departureIso)),
    departureTime: formatTimeOfDay(departure),
    arrivalTime: formatTimeOfDay(new Date(option.arrivalIso)),
    day: formatRelativeDay(getCalendarDate(departure), now, lang),
    night: formatRelativeNight(getServiceDate(departure), now, lang),
    duration: formatDuration(option.totalMin, lang),
    distance: formatDistance(option.walkM, lang),
    fare: option.isFareEstimate ? ROUTE_REPLIES[lang].estimatedFare(fare) : fare,
  };
}
