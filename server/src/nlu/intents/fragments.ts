import type { Intent } from '../../schemas/query.ts';
import { hasConcept, type Span } from '../matching/span.ts';
import { hasFeature, type Question } from '../parseQuestion.ts';
import {
  AMENDING_CONCEPTS,
  NEUTRAL_CONCEPTS,
  REPEATING_CONCEPTS,
} from '../vocabulary/followUpCues.ts';

/** Lists the spans that say more than a location and a time. */
export function listContentSpans({ spans, mentions }: Question): Span[] {
  const nameParts = mentions.flatMap(({ parts }) =>
    parts.filter((part) => !hasConcept(part, 'category', 'unknown')),
  );
  return spans.filter(
    (span) =>
      !nameParts.includes(span) && !hasConcept(span, ...NEUTRAL_CONCEPTS, ...REPEATING_CONCEPTS),
  );
}

/** Whether `question` only changes or repeats a question of `previousIntent`: "by bus instead". */
export function isFragment(question: Question, previousIntent: Intent): boolean {
  if (hasFeature(question, 'greeting', 'help', 'thanks')) return false;
  const amendingConcepts = AMENDING_CONCEPTS[previousIntent] ?? [];
  const saysAnything =
    question.mentions.length > 0 ||
    hasFeature(question, ...amendingConcepts, ...REPEATING_CONCEPTS);
  return (
    saysAnything &&
    listContentSpans(question).every((span) => hasConcept(span, ...amendingConcepts))
  );
}
