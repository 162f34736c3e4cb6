import type { AskResponse } from '../lib/apiSchema.generated';
import {
  bindName,
  buildAskRequest,
  findPermittedQuery,
  findPreviousQuery,
} from '../lib/askRequest';
import type { Question } from '../lib/chatMessage';
import { findPlaceByName } from '../lib/savedNames/phrases';
import { fetchAnswer } from '../services/api/endpoints';
import { useChatStore } from '../stores/chatStore';
import { usePlaceStore } from '../stores/placeStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useAdapters } from './useAdapters';
import { useRequestPosition } from './useUserPosition';

/** Most questions need no position, so the first request waits only briefly for one. */
const OPTIONAL_FIX_TIMEOUT_MS = 500;

/** Returns a function that asks the server, and resolves the clarifications that the phone can. */
export function useFetchAnswer(): (question: Question) => Promise<AskResponse> {
  const { transport, clock } = useAdapters();
  const requestPosition = useRequestPosition();

  return async (question) => {
    const { places } = usePlaceStore.getState();
    const lastQuery = findPreviousQuery(useChatStore.getState().messages, places, clock.now());
    const previousQuery = findPermittedQuery(lastQuery, useSettingsStore.getState());
    const fix = await requestPosition({ prompt: 'never', timeoutMs: OPTIONAL_FIX_TIMEOUT_MS });
    let request = { ...buildAskRequest(question, places), previousQuery, location: fix.position };
    let answer = await fetchAnswer(transport, request);

    // The server found that a common noun, which its context left in place, is no public name.
    const unknownName = answer.clarification?.kind === 'savedPlace' && answer.clarification.name;
    const place = unknownName && findPlaceByName(places, unknownName);
    if (place) {
      request = { ...request, ...buildAskRequest(bindName(question, unknownName, place), places) };
      answer = await fetchAnswer(transport, request);
    }

    if (answer.clarification?.kind !== 'location' || request.location) return answer;
    const { position: location } = await requestPosition({ prompt: 'ifUndetermined' });
    return location ? fetchAnswer(transport, { ...request, location }) : answer;
  };
}
