import type { Intent } from '../../../schemas/query.ts';
import { AREA_CUES } from './areaCues.ts';
import { BUS_CUES } from './busCues.ts';
import { CONVERSATION_CUES } from './conversationCues.ts';
import type { Cue } from './cue.ts';
import { RAIL_CUES } from './railCues.ts';
import { TRIP_CUES } from './tripCues.ts';

export const INTENT_CUES: Record<Intent, Cue[]> = {
  ...BUS_CUES,
  ...TRIP_CUES,
  ...RAIL_CUES,
  ...AREA_CUES,
  ...CONVERSATION_CUES,
};
