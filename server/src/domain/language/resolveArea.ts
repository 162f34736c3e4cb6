import { filterOrKeepAll } from '../../lib/collections.ts';
import { toUserLocation } from '../../lib/userLocation.ts';
import { hasPosition, isLocated } from '../../nlu/entities/mentions.ts';
import type { Question } from '../../nlu/parseQuestion.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Interpretation, UserContext } from './interpretation.ts';
import { resolveLocations } from './resolveLocations.ts';

export function resolveArea(
  query: ParsedQuery,
  { mentions }: Question,
  context: UserContext,
): Interpretation {
  const located = filterOrKeepAll(mentions.filter(isLocated), hasPosition);
  // A taxi is boarded at the origin. Anything else is needed where the user is going.
  const candidates =
    query.intent === 'taxi'
      ? located.filter(({ role }) => role !== 'to')
      : [...located.filter(({ role }) => role !== 'from'), ...located];
  const near = query.near ?? (context.location && toUserLocation(context.location));
  return resolveLocations({ ...query, near }, [['near', candidates[0]]], context);
}
