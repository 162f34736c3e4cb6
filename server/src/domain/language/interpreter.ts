import type { Clock } from '../../lib/clock.ts';
import { findUnknownPlaceName } from '../../nlu/entities/unknownPlaces.ts';
import type { Gazetteer } from '../../nlu/gazetteer/gazetteer.ts';
import { buildLexicon } from '../../nlu/matching/lexicon.ts';
import { PhraseIndex } from '../../nlu/matching/phraseIndex.ts';
import { hasFeature, parseQuestion, type Question } from '../../nlu/parseQuestion.ts';
import { fillSlots } from '../../nlu/slots/fillSlots.ts';
import { restoreSpelling } from '../../nlu/text/normalize.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { Places } from '../places/loadPlaces.ts';
import { DISH_PHRASES, SHOP_PHRASES } from '../places/searchVocabulary.ts';
import { getBaseQuery } from './followUp.ts';
import {
  SUBJECTS,
  type Interpretation,
  type ResolutionContext,
  type UserContext,
} from './interpretation.ts';
import { findLimitation } from './limitations.ts';
import { resolveArea } from './resolveArea.ts';
import { resolveCampus } from './resolveCampus.ts';
import { resolveCheckpoint } from './resolveCheckpoint.ts';
import { resolveHoliday } from './resolveHoliday.ts';
import { resolveLineStation, resolveStation } from './resolveStation.ts';
import { resolveStop } from './resolveStop.ts';
import { resolveTrip } from './resolveTrip.ts';
import { findServiceRouteQuestion } from './serviceRouteQuestion.ts';
import { StopFinder } from './stopFinder.ts';

interface InterpreterDependencies {
  gazetteer: Gazetteer;
  busNetwork: BusNetwork;
  places: Pick<Places, 'nearby'>;
  calendar: ServiceCalendar;
  clock: Clock;
}

export interface Interpreter {
  parse: (text: string) => Question;
  interpret: (
    text: string,
    context: UserContext & { previousQuery?: ParsedQuery },
  ) => Interpretation;
}

/** Finds the name of "food near home". A trip reports its unknown endpoints itself. */
function findUnknownSubject({ intent }: ParsedQuery, question: Question): string | undefined {
  const subject = SUBJECTS[intent];
  if (subject !== 'stop' && subject !== 'station' && subject !== 'area') return undefined;
  // The reply quotes the name, which could be part of an insult.
  if (hasFeature(question, 'anyPlace', 'here', 'nearMe', 'rude')) return undefined;
  return findUnknownPlaceName(question.spans);
}

function resolveSubject(
  query: ParsedQuery,
  question: Question,
  context: ResolutionContext,
): Interpretation {
  const name = findUnknownSubject(query, question);
  if (name) return { kind: 'unknownName', query, name };
  switch (SUBJECTS[query.intent]) {
    case 'stop':
      return resolveStop(query, question, context);
    case 'trip':
      return resolveTrip(query, question, context);
    case 'area':
      return resolveArea(query, question, context);
    case 'station':
      return { kind: 'resolved', query: resolveStation(query, question, context) };
    case 'line':
      return { kind: 'resolved', query: resolveLineStation(query, question) };
    case 'campus':
      return { kind: 'resolved', query: resolveCampus(query, question) };
    case 'checkpoint':
      return { kind: 'resolved', query: resolveCheckpoint(query, question) };
    case undefined:
      return { kind: 'resolved', query };
  }
}

export function createInterpreter({
  gazetteer,
  busNetwork,
  places,
  calendar,
  clock,
}: InterpreterDependencies): Interpreter {
  const phraseIndex = new PhraseIndex(buildLexicon([...DISH_PHRASES, ...SHOP_PHRASES]), gazetteer);
  const stopFinder = new StopFinder(busNetwork);
  const parse = (text: string): Question => parseQuestion(text, { gazetteer, phraseIndex });
  return {
    parse,
    interpret(text, { previousQuery, location, savedPlaces }) {
      const now = clock.now();
      const question = resolveHoliday(parse(text), calendar, now);
      const context = { location, savedPlaces, now, busNetwork, gazetteer, places, stopFinder };
      const baseQuery = getBaseQuery(question, previousQuery, context);
      const query = fillSlots(baseQuery, question, now);
      const interpretation = resolveSubject(query, question, context);
      // The app saves the name and looks for it in the same text.
      return interpretation.kind === 'unknownName'
        ? { ...interpretation, name: restoreSpelling(interpretation.name, text) }
        : {
            ...interpretation,
            limitation: findLimitation(question, interpretation.query, previousQuery),
            serviceRouteQuestion: findServiceRouteQuestion(question, query, context),
          };
    },
  };
}
