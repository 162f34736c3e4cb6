import type { Interpretation } from '../domain/language/interpretation.ts';
import type { Services } from '../domain/services.ts';
import { isInServiceArea } from '../lib/geo.ts';
import type { AskRequest, AskResponse } from '../schemas/ask.ts';
import type { ParsedQuery } from '../schemas/query.ts';
import type { Answer, AnswerContext } from './answer.ts';
import { answerQuery } from './answerQuery.ts';
import { describeServiceRoute } from './bus/describeService.ts';
import { offerPlaces, offerStops, offerToSavePlace } from './conversation/clarifications.ts';
import { CONVERSATION_REPLIES } from './conversation/conversationReplies.ts';
import { joinSentences } from './phrases.ts';

/** Answers "10 and 14 at Bedok" as one question for each service. */
async function answerEachService(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  if (!query.otherServiceNos || !query.stopCode) return answerQuery(query, context);
  const answers = await Promise.all(
    [query.serviceNo, ...query.otherServiceNos].map((serviceNo) =>
      answerQuery({ ...query, serviceNo }, context),
    ),
  );
  const texts = new Set(answers.map(({ text }) => text));
  return {
    text: joinSentences([...texts], context.lang),
    cards: answers.flatMap(({ cards }) => cards),
  };
}

function answerInterpretation(
  interpretation: Interpretation,
  context: AnswerContext,
): Answer | Promise<Answer> {
  switch (interpretation.kind) {
    case 'resolved':
      return answerEachService(interpretation.query, context);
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
  const { query, limitation, serviceRouteQuestion } = interpretation;
  const notice = limitation && CONVERSATION_REPLIES[lang][limitation];
  const serviceRoute = serviceRouteQuestion && describeServiceRoute(serviceRouteQuestion, lang);
  return { ...answer, text: joinSentences([notice, serviceRoute, answer.text], lang), lang, query };
}
