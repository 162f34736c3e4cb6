import type { Intent } from '../../schemas/query.ts';
import type { Concept } from './concepts.ts';

/** The cue weights from which a question stands alone, without and with a marker such as "and". */
export const COMPLETE_QUESTION_WEIGHTS = { unmarked: 70, marked: 80 };

/** The concepts around a place name that only say where it is. */
// prettier-ignore
export const LOCATING_CONCEPTS: Concept[] = [
  'filler', 'article', 'self', 'now', 'at', 'near', 'from', 'opposite', 'stop', 'exitName',
];

/** Concepts that neither continue the previous question nor start a new one. */
// prettier-ignore
export const NEUTRAL_CONCEPTS: Concept[] = [
  'filler', 'article', 'self', 'at', 'near', 'from', 'there', 'negation', 'find', 'check', 'which',
  'when', 'how', 'travel', 'clockPrefix', 'deadlineSuffix', 'fromNow', 'departs', 'expletive',
  'closing', 'oclock',
];

/** Concepts that ask any question again, possibly for another time. */
export const REPEATING_CONCEPTS: Concept[] = [
  'followUp',
  'refresh',
  'now',
  'day',
  'eve',
  'dayPart',
  'clock',
];

export const OTHER_SIDE_CONCEPTS: Concept[] = ['otherSide', 'opposite', 'reverse'];

const SCHEDULE: Concept[] = ['first', 'last', 'hours'];

// prettier-ignore
const STOP: Concept[] = [
  ...SCHEDULE, 'service', 'servicePrefix', 'serviceSuffix', 'allServices', 'bus', 'vehicle', 'stop',
  'next', 'arrival', 'howLong', 'busDetail', 'crowd', 'stepFree', 'berth', 'passesBy', 'exitName',
  'towards', 'after', 'serviceRoute', ...OTHER_SIDE_CONCEPTS,
];

// prettier-ignore
const TRIP: Concept[] = [
  'to', 'bus', 'train', 'walk', 'drive', 'car', 'ruledOut', 'preference', 'stepFree', 'transfer',
  'howLong', 'howToGo', 'price', 'reverse', 'arriveVerb', 'alternative', 'cheaper', 'later',
  'earlier',
];

/** For each intent, the concepts that change a slot of the previous question. */
export const AMENDING_CONCEPTS: Partial<Record<Intent, Concept[]>> = {
  busArrival: STOP,
  busFirstLast: STOP,
  route: TRIP,
  fare: TRIP,
  drive: TRIP,
  campusShuttle: [...SCHEDULE, 'campusRoute', 'colour', 'next', 'arrival', 'howLong'],
  trainFirstLast: [...SCHEDULE, 'train', 'railLine', 'to', 'towards'],
  stationCrowd: ['railLine', 'platform'],
  places: ['category'],
};
