import { hasFollowUpMarker } from '../../nlu/intents/fragments.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { findStation } from '../rail/stations.ts';
import { SUBJECTS, type ResolutionContext } from './interpretation.ts';
import { toNamedLocation } from './resolveLocations.ts';
import { findStationSlot } from './resolveStation.ts';

/** Finds the place that "there" refers to. */
function findSubjectPlace(
  query: ParsedQuery,
  { busNetwork }: ResolutionContext,
): NamedLocation | undefined {
  const place =
    findStation(query.station?.code ?? '') ??
    query.to ??
    query.near ??
    busNetwork.findStop(query.stopCode ?? '');
  return place && toNamedLocation(place);
}

/** Gives a new question the place of `previous` where it refers to it: "any parking there?". */
export function inheritLocation(
  question: Question,
  previous: ParsedQuery,
  context: ResolutionContext,
): ParsedQuery {
  const { intent, mentions } = question;
  const subject = SUBJECTS[intent];
  const place = findSubjectPlace(previous, context);
  if (subject === 'trip' && hasFeature(question, 'there')) {
    return hasFeature(question, 'destination') ? { intent, from: place } : { intent, to: place };
  }
  if (mentions.length > 0 || hasFeature(question, 'nearMe')) return { intent };
  if (intent === 'route' || intent === 'drive') {
    return { intent, to: place?.isUserLocation ? undefined : place };
  }
  const refersBack =
    hasFeature(question, 'there') ||
    hasFollowUpMarker(question) ||
    (previous.intent === 'drive' && intent === 'carPark' && !hasFeature(question, 'near'));
  if (subject === 'station' && (refersBack || previous.station || previous.to)) {
    const boardingPoint = intent === 'stationExits' ? undefined : previous.from;
    return { intent, station: findStationSlot(boardingPoint ?? place) };
  }
  return subject === 'area' && refersBack ? { intent, near: place } : { intent };
}
