import { checkpointIdSchema } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { CHECKPOINT_REPLIES } from './checkpointReplies.ts';

export async function answerCheckpoint(
  query: ParsedQuery,
  context: AnswerContext,
): Promise<Answer> {
  const { services, lang } = context;
  const replies = CHECKPOINT_REPLIES[lang];
  const checkpointIds = query.checkpoint ? [query.checkpoint] : checkpointIdSchema.options;
  const card = await services.checkpoints.findCard(checkpointIds);
  if (!card) return { text: replies.unavailable, cards: [] };

  const { checkpoints } = card.payload;
  const lead = checkpoints.every(({ traffic }) => traffic === 'unknown')
    ? replies.trafficUnknown
    : replies.traffic(checkpoints.map(replies.approach));
  const hasCameras = checkpoints.some(({ cameraIds }) => cameraIds.length > 0);
  const detail =
    describeStaleness(card, context) ?? (hasCameras ? replies.seeCameras : replies.noCameras);
  return { text: joinSentences([lead, detail], lang), cards: [card] };
}
