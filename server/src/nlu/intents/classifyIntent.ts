import { intentSchema, type Intent } from '../../schemas/query.ts';
import type { Condition } from '../vocabulary/cues/cue.ts';
import { INTENT_CUES } from '../vocabulary/cues/intentCues.ts';
import type { Feature } from './features.ts';

export interface Classification {
  intent: Intent;
  cueWeight: number;
  /** Identifies the cue that decided the intent. */
  cueExample?: string;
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
    INTENT_CUES[intent].map((cue) => ({
      ...cue,
      intent,
      tests: cue.conditions.map(compileCondition),
    })),
  )
  .sort((left, right) => right.weight - left.weight);

/** Returns the intent of the heaviest cue that holds. */
export function classifyIntent(features: ReadonlySet<Feature>): Classification {
  const cue = CUES_BY_WEIGHT.find(({ tests }) => tests.every((test) => test(features)));
  return {
    intent: cue?.intent ?? 'outOfScope',
    cueWeight: cue?.weight ?? 0,
    cueExample: cue?.example,
  };
}
