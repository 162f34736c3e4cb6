import type { AskRequest, NamedLocation, ParsedQuery } from './apiSchema.generated';
import type { ChatMessage, Question } from './chatMessage';
import { findPlaceByName } from './savedNames/phrases';
import { replaceSavedNames } from './savedNames/replaceSavedNames';
import { PLACEHOLDER_PATTERN, type SavedPlace } from './savedPlace';
import type { Settings } from './settings';

/** A question after a longer pause starts a new conversation. */
export const CONVERSATION_TIMEOUT_MS = 30 * 60_000;

const SMALL_TALK_INTENTS: ParsedQuery['intent'][] = [
  'greeting',
  'thanks',
  'help',
  'rude',
  'outOfScope',
];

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

/** A query that holds an earlier position of the user is not sent once location is off. */
export function findPermittedQuery(
  query: ParsedQuery | undefined,
  { locationOn }: Settings,
): ParsedQuery | undefined {
  const holdsPosition = [query?.from, query?.to, query?.near].some((slot) => slot?.isUserLocation);
  return holdsPosition && !locationOn ? undefined : query;
}

function hasDeletedPlace(query: ParsedQuery, places: SavedPlace[]): boolean {
  const placeholders = JSON.stringify(query).match(PLACEHOLDER_PATTERN) ?? [];
  return placeholders.some((name) => !places.some(({ placeholder }) => placeholder === name));
}

/** A failure replaces the context too, so that a query that the server rejects is not sent again. */
function replacesContext({ query, failedQuestion }: ChatMessage): boolean {
  return query ? !SMALL_TALK_INTENTS.includes(query.intent) : failedQuestion !== undefined;
}

/** Returns the query that a follow-up continues, unless it timed out or the places have changed. */
export function findPreviousQuery(
  messages: ChatMessage[],
  places: SavedPlace[],
  nowMs: number,
): ParsedQuery | undefined {
  const lastReply = messages.findLast(replacesContext);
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

function replaceFirstOccurrence(text: string, name: string, placeholder: string): string {
  const index = text.toLowerCase().indexOf(name.toLowerCase());
  return index === -1 ? text : text.slice(0, index) + placeholder + text.slice(index + name.length);
}

/** Makes `name` refer to `place`: where it stands alone, or else at its first occurrence. */
export function bindName(question: Question, name: string, place: SavedPlace): Question {
  const text = replaceSavedNames(question.text, [{ ...place, name }]);
  if (text !== question.text) return { ...question, text };
  return { ...question, text: replaceFirstOccurrence(text, name, place.placeholder) };
}
