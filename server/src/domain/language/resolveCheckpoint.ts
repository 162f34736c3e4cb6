import type { Question } from '../../nlu/parseQuestion.ts';
import { checkpointIdSchema } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';

/** "Tuas jam?" names the checkpoint by its town. A question that names both asks about both. */
export function resolveCheckpoint(query: ParsedQuery, { spans }: Question): ParsedQuery {
  const checkpoints = checkpointIdSchema.options.filter((id) =>
    spans.some(
      ({ slots, places }) =>
        slots?.checkpoint === id || places?.[0]?.entry.name.toLowerCase().startsWith(id),
    ),
  );
  if (checkpoints.length === 0) return query;
  return { ...query, checkpoint: checkpoints.length === 1 ? checkpoints[0] : undefined };
}
