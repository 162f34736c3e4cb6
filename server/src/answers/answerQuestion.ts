import type { Interpretation } from '../domain/language/interpretation.ts';
import type { Services } from '../domain/services.ts';
import { isInServiceArea } from '../lib/geo.ts';
import type { AskRequest, AskResponse } from '../schemas/ask.ts';
import type { Answer, AnswerContext } from './answer.ts';
import { answerQuery } from './answerQuery.ts';
import { offerPlaces, offerStops, offerToSavePlace } from './conversation/clarifications.ts';

function answerInterpretation(
  interpretation: Interpretation,
  context: AnswerContext,
): Answer | Promise<Answer> {
  switch (interpretation.kind) {
    case 'resolved':
      return answerQuery(interpretation.query, context);
    case 'ambiguousStop':
      return offerStops(interpretation.stops, interpretation.query, context);
    case 'ambiguousPlace':
      return offerPlaces(interpretation.choices, context);
    case 'unknownName':
      return offerToSavePlace(interpretation.name, context);
  }
}

export async function answerQuestion(
  request: AskRequest,
  services: Services,
): Promise<AskResponse> {
  const { text, lang, savedPlaces, previousQuery, selectedQuery } = request;
  const location =
    request.location && isInServiceArea(request.location) ? request.location : undefined;
  const interpretation: Interpretation = selectedQuery
    ? { kind: 'resolved', query: selectedQuery }
    : services.interpreter.interpret(text, { location, savedPlaces, previousQuery });
  const answer = await answerInterpretation(interpretation, {
    services,
    lang,
    now: services.clock.now(),
    location,
  });
  return { ...answer, lang, query: interpretation.query };
}
