import { intentSchema, type Intent } from '../../schemas/query.ts';
import type { Feature } from './features.ts';
import { INTENT_CUES, type Condition } from '../vocabulary/intentCues.ts';

export interface Classification {
  intent: Intent;
  cueWeight: number;
}

type FeatureTest = (features: ReadonlySet<string>) => boolean;

function compileCondition(condition: Condition): FeatureTest {
  if (Array.isArray(condition)) return (features) => condition.some((name) => features.has(name));
  if (!condition.startsWith('!')) return (features) => features.has(condition);
  const absentName = condition.slice(1);
  return (features) => !features.has(absentName);
}

const CUES_BY_WEIGHT = intentSchema.options
  .flatMap((intent) =>
    INTENT_CUES[intent].map(([cueWeight, ...conditions]) => ({
      intent,
      cueWeight,
      tests: conditions.map(compileCondition),
    })),
  )
  .sort((left, right) => right.cueWeight - left.cueWeight);

/** Returns the intent of the heaviest cue that holds. */
export function classifyIntent(features: ReadonlySet<Feature>): Classification {
  const cue = CUES_BY_WEIGHT.find(({ tests }) => tests.every((test) => test(features)));
  return { intent: cue?.intent ?? 'outOfScope', cueWeight: cue?.cueWeight ?? 0 };
}
