import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { buildDriveCard, describeParking } from './parking.ts';

export async function answerCarPark(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  // A follow-up to a drive or a route names its place as `to`.
  const near = query.near ?? query.to;
  if (!near) return requestLocation(context.lang);
  if (!isInSingapore(near)) return declineOutsideSingapore(context.lang);

  const card = await buildDriveCard(near, context);
  return { text: describeParking(card, context), cards: [card] };
}
