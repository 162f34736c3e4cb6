import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { ResolutionContext, ServiceRouteQuestion } from './interpretation.ts';
import { findLocation } from './resolveLocations.ts';

function asksForTermini(question: Question): boolean {
  const asksWhereItGoes = hasFeature(question, 'where') && hasFeature(question, 'goes');
  return asksWhereItGoes || hasFeature(question, 'serviceRoute');
}

function asksWhetherServed(question: Question): boolean {
  return (
    hasFeature(question, 'yesOrNo') &&
    hasFeature(question, 'destination', 'passesBy') &&
    !hasFeature(question, 'arrival', 'next', 'when', 'howLong', 'where', 'already', 'stillRuns')
  );
}

/** Recognizes "where does bus 14 go" and "does 36 go to the airport". */
export function findServiceRouteQuestion(
  question: Question,
  { intent, serviceNo = '', topic }: ParsedQuery,
  context: ResolutionContext,
): ServiceRouteQuestion | undefined {
  const patterns = context.busNetwork.listPatterns(serviceNo);
  const [mention, otherMention] = question.mentions;
  if (intent !== 'busArrival' || topic || otherMention || patterns.length === 0) return undefined;
  if (!mention) return asksForTermini(question) ? { patterns } : undefined;
  // The position of a road is its center, which a bus on that road may not come near.
  if (!asksWhetherServed(question) || mention.matches[0]?.entry.kind === 'road') return undefined;
  const place = findLocation(mention, context);
  return place && { patterns, place };
}
