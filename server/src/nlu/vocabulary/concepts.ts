import type { ParsedQuery } from '../../schemas/query.ts';
import { CONVERSATION_TERMS } from './conversationTerms.ts';
import { FILLER_TERMS } from './fillerTerms.ts';
import { GRAMMAR_TERMS } from './grammarTerms.ts';
import { OFF_TOPIC_TERMS } from './offTopicTerms.ts';
import { ROAD_TERMS } from './roadTerms.ts';
import { TIME_TERMS } from './timeTerms.ts';
import { TRANSPORT_TERMS } from './transportTerms.ts';

/** Each concept with its phrases, which are separated by commas. */
export const CONCEPT_TERMS = {
  ...FILLER_TERMS,
  ...GRAMMAR_TERMS,
  ...TIME_TERMS,
  ...TRANSPORT_TERMS,
  ...ROAD_TERMS,
  ...CONVERSATION_TERMS,
  ...OFF_TOPIC_TERMS,
};

/** The concepts of the phrases that carry a value. A `properName` can also be a place. */
// prettier-ignore
type ValueConcept =
  | 'railLine' | 'checkpointName' | 'campusName' | 'campusRoute' | 'properName'
  | 'first' | 'last' | 'opens' | 'closes' | 'preference' | 'berth' | 'lift' | 'stepFree'
  | 'weather' | 'raining' | 'climateWord' | 'air' | 'airWord' | 'category' | 'searchTerm'
  | 'day' | 'holiday' | 'dayPart' | 'duration' | 'minutePrefix' | 'minuteSuffix';

/** The concepts that the parser assigns to spans. */
// prettier-ignore
type EntityConcept =
  | 'place' | 'commonWordPlace' | 'placeholder' | 'stopCode' | 'number' | 'service'
  | 'markedService' | 'exitName' | 'unknown' | 'unknownName' | 'unknownPlace'
  | 'clock' | 'ruledOut';

export type Concept = keyof typeof CONCEPT_TERMS | ValueConcept | EntityConcept;

// prettier-ignore
export const TRAVEL_MODES: Concept[] = [
  'bus', 'train', 'railLine', 'walk', 'drive', 'car', 'taxi', 'bicycle',
];

export type Slots = Omit<ParsedQuery, 'intent'>;

export type TermDefinition = [concepts: Concept[], slots: Slots, phrases: string];
