import type { TFunction } from 'i18next';

import type { CheckpointConditions } from '../../lib/apiSchema.generated';

/** Returns "Tuas Checkpoint" for one checkpoint, and "Checkpoints" for both. */
export function formatCheckpointTitle(
  [first, second]: CheckpointConditions[],
  t: TFunction<'checkpoint'>,
): string {
  return first && !second ? t('checkpointName', { name: t(`names.${first.id}`) }) : t('title');
}
