// STARTER: replace this file.
import type { Services } from '../domain/services.ts';
import { isInServiceArea } from '../lib/geo.ts';
import type { AskRequest, AskResponse } from '../schemas/ask.ts';
import { answerQuery } from './answerQuery.ts';

export async function answerQuestion(
  request: AskRequest,
  services: Services,
): Promise<AskResponse> {
  const { lang } = request;
  const location =
    request.location && isInServiceArea(request.location) ? request.location : undefined;
  const context = { services, lang, now: services.clock.now(), location };
  if (request.selectedQuery)
    return {
      ...(await answerQuery(request.selectedQuery, context)),
      lang,
      query: request.selectedQuery,
    };
  const [serviceNo = '', ...words] = request.text.toLowerCase().split(' ');
  const options = services.busNetwork
    .listPatterns(serviceNo)
    .flatMap(({ calls }) => calls)
    .filter(({ stop }) => stop.name.toLowerCase().includes(words[0] ?? ''))
    .slice(0, 5)
    .map(({ stop }) => ({
      label: stop.name,
      detail: `${stop.roadName} · ${stop.code}`,
      query: { intent: 'busArrival' as const, serviceNo, stopCode: stop.code },
    }));
  if (!options[0]) return { text: '?', lang, cards: [], query: { intent: 'outOfScope' } };
  return {
    text: 'Which stop?',
    lang,
    cards: [],
    query: options[0].query,
    clarification: { kind: 'picker', options },
  };
}
