import type { Intent } from '../../schemas/query.ts';
import { hasConcept, type Span } from '../matching/span.ts';
import { hasFeature, type Question } from '../parseQuestion.ts';
import {
  AMENDING_CONCEPTS,
  LOCATING_CONCEPTS,
  NEUTRAL_CONCEPTS,
  REPEATING_CONCEPTS,
} from '../vocabulary/followUpCues.ts';

function listSpansOutsideNames({ spans, mentions }: Question): Span[] {
  const nameParts = mentions.flatMap(({ parts }) =>
    parts.filter((part) => parts.length === 1 || !hasConcept(part, 'category', 'unknown')),
  );
  return spans.filter((span) => !nameParts.includes(span));
}

/** Lists the spans that say more than a location and a time. */
export function listContentSpans(question: Question): Span[] {
  return listSpansOutsideNames(question).filter(
    (span) => !hasConcept(span, ...NEUTRAL_CONCEPTS, ...REPEATING_CONCEPTS),
  );
}

/** Whether the question only says where something is: "I'm near Bedok MRT". */
export function isBareLocation(question: Question): boolean {
  return (
    question.mentions.length === 1 &&
    listSpansOutsideNames(question).every((span) => hasConcept(span, ...LOCATING_CONCEPTS))
  );
}

/** Whether the question starts or ends with a word such as "and", "instead" or 呢. */
export function hasFollowUpMarker({ spans }: Question): boolean {
  const words = spans.filter((span) => !hasConcept(span, 'filler', 'closing', 'negation'));
  return hasConcept(words[0], 'followUp') || hasConcept(words.at(-1), 'followUp');
}

/** Whether `question` only changes or repeats a question of `previousIntent`: "by bus instead". */
export function isFragment(question: Question, previousIntent: Intent): boolean {
  const isSmallTalk =
    question.intent === 'help' || hasFeature(question, 'greeting', 'thanks', 'mascotName');
  const amendingConcepts = AMENDING_CONCEPTS[previousIntent] ?? [];
  const saysAnything =
    question.mentions.length > 0 ||
    (!isSmallTalk && hasFeature(question, ...amendingConcepts, ...REPEATING_CONCEPTS));
  return (
    saysAnything &&
    listContentSpans(question).every((span) => hasConcept(span, ...amendingConcepts))
  );
}
