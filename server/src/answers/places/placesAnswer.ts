import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { PlacesPayload } from '../../schemas/places.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { joinSentences } from '../phrases.ts';

/** An answer without places has no card. */
export function buildPlacesAnswer(
  sentences: (string | undefined)[],
  payload: PlacesPayload,
  { lang, now }: AnswerContext,
): Answer {
  const text = joinSentences(sentences, lang);
  if (payload.places.length === 0) return { text, cards: [] };
  return {
    text,
    cards: [{ type: 'places', payload, sourceTime: formatIsoTime(now), isEstimate: false }],
  };
}
