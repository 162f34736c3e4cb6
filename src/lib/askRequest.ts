import type { AskRequest, NamedLocation, ParsedQuery } from './apiSchema.generated';
import type { ChatMessage, Question } from './chatMessage';
import { findPlaceByName } from './savedNames/phrases';
import { replaceSavedNames } from './savedNames/replaceSavedNames';
import { PLACEHOLDER_PATTERN, type SavedPlace } from './savedPlace';

/** A question after a longer pause starts a new conversation. */
export const CONVERSATION_TIMEOUT_MS = 30 * 60_000;

function maskLocation(
  location: NamedLocation | undefined,
  places: SavedPlace[],
): NamedLocation | undefined {
  if (!location) return undefined;
  const { name, lat, lng } = location;
  const place =
    places.find((candidate) => candidate.placeholder === name) ??
    findPlaceByName(places, name) ??
    places.find((candidate) => candidate.lat === lat && candidate.lng === lng);
  return place ? { name: place.placeholder, lat, lng } : location;
}

/** A query from before a place was saved can hold that place's address. */
export function maskQuery(query: ParsedQuery, places: SavedPlace[]): ParsedQuery {
  return {
    ...query,
    from: maskLocation(query.from, places),
    to: maskLocation(query.to, places),
    near: maskLocation(query.near, places),
  };
}

function hasDeletedPlace(query: ParsedQuery, places: SavedPlace[]): boolean {
  const placeholders = JSON.stringify(query).match(PLACEHOLDER_PATTERN) ?? [];
  return placeholders.some((name) => !places.some(({ placeholder }) => placeholder === name));
}

/** Returns the query that a follow-up continues, unless it timed out or the places have changed. */
export function findPreviousQuery(
  messages: ChatMessage[],
  places: SavedPlace[],
  nowMs: number,
): ParsedQuery | undefined {
  // A failure ends the conversation, so a query that the server rejects is not sent indefinitely.
  const lastReply = messages.findLast((message) => message.query ?? message.failedQuestion);
  const { query, createdAt = '' } = lastReply ?? {};
  if (!query || nowMs - Date.parse(createdAt) > CONVERSATION_TIMEOUT_MS) return undefined;
  const isOutdated =
    places.some(({ updatedAt }) => updatedAt > createdAt) || hasDeletedPlace(query, places);
  return isOutdated ? undefined : maskQuery(query, places);
}

/** Returns a request with no saved name or address, and the coordinates of only the places used. */
export function buildAskRequest(question: Question, places: SavedPlace[]): AskRequest {
  const { lang, selectedQuery } = question;
  if (selectedQuery) {
    return { text: selectedQuery.intent, lang, selectedQuery: maskQuery(selectedQuery, places) };
  }
  const text = replaceSavedNames(question.text, places);
  const savedPlaces = places
    .filter(({ placeholder }) => text.includes(placeholder))
    .map(({ placeholder, lat, lng }) => ({ placeholder, lat, lng }));
  return { text, lang, savedPlaces };
}

/** Replaces the first occurrence of `name` in the question, whatever its context. */
export function bindName(question: Question, name: string, { placeholder }: SavedPlace): Question {
  const { text } = question;
  const index = text.toLowerCase().indexOf(name.toLowerCase());
  if (index === -1) return question;
  return {
    ...question,
    text: text.slice(0, index) + placeholder + text.slice(index + name.length),
  };
}
