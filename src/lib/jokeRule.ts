import type { AskResponse } from './apiSchema.generated';
import type { Settings } from './settings';

const MIN_JOKE_INTERVAL_MS = 10 * 60_000;
const LONG_WAIT_MS = 10 * 60_000;

function isLongWait({ query, cards: [card] }: AskResponse, nowMs: number): boolean {
  if (query.intent !== 'busArrival' || card?.type !== 'busArrival') return false;
  const { next } = card.payload;
  return next.length > 0 && next.every(({ etaIso }) => Date.parse(etaIso) - nowMs > LONG_WAIT_MS);
}

export function isJokeDue(
  answer: AskResponse,
  { jokesOn, lastJokeAt }: Pick<Settings, 'jokesOn' | 'lastJokeAt'>,
  nowMs: number,
): boolean {
  const elapsedMs = lastJokeAt === undefined ? Infinity : nowMs - Date.parse(lastJokeAt);
  return jokesOn && elapsedMs >= MIN_JOKE_INTERVAL_MS && isLongWait(answer, nowMs);
}
