import type { Intent } from '../../../schemas/query.ts';
import type { Feature } from '../../intents/features.ts';

/** A feature that is present, one that is absent, or a list of which any is present. */
export type Condition = Feature | `!${Feature}` | Feature[];

export interface Cue {
  /** Above 60 it outweighs an off-topic word, above 35 several unknown words, and above 25 one. */
  weight: number;
  /** A question for which this is the heaviest cue that holds. */
  example: string;
  /** The cue holds when all of these do. */
  conditions: Condition[];
}

export type CueTable = Partial<Record<Intent, Cue[]>>;

export const SCHEDULE: Feature[] = ['first', 'last', 'hours'];
export const OPENS_OR_CLOSES: Feature[] = ['opens', 'closes'];
export const TIME_OF_DAY: Feature[] = ['clock', 'night'];
export const NEARBY: Feature[] = ['near', 'nearMe'];
export const LOCATED: Feature[] = ['anyPlace', 'here', 'there', ...NEARBY];
