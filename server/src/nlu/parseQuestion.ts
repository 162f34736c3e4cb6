import { markLabels } from './entities/labels.ts';
import { listMentions, type Mention } from './entities/mentions.ts';
import { markNegations } from './entities/negations.ts';
import { markOrdinaryNames } from './entities/ordinaryNames.ts';
import { markNumberedRoads } from './entities/roads.ts';
import { markServices } from './entities/services.ts';
import { markStopOfService } from './entities/serviceStops.ts';
import { extractTime, type TimeExpression } from './entities/times.ts';
import { markPersonalNouns, markUnknownPlaces } from './entities/unknownPlaces.ts';
import type { Gazetteer } from './gazetteer/gazetteer.ts';
import { classifyIntent, type Classification } from './intents/classifyIntent.ts';
import { collectFeatures, type Feature } from './intents/features.ts';
import { matchPhrases } from './matching/matchPhrases.ts';
import type { PhraseIndex } from './matching/phraseIndex.ts';
import type { Span } from './matching/span.ts';
import { splitWords } from './text/normalize.ts';

interface ParserIndexes {
  gazetteer: Gazetteer;
  phraseIndex: PhraseIndex;
}

/** What the text says by itself, before the clock, the user's position and the previous query. */
export interface Question extends Classification {
  spans: readonly Span[];
  mentions: readonly Mention[];
  time: TimeExpression;
  features: ReadonlySet<Feature>;
}

export function parseQuestion(text: string, { gazetteer, phraseIndex }: ParserIndexes): Question {
  let spans = matchPhrases(splitWords(text), phraseIndex);
  spans = markNegations(spans);
  spans = markPersonalNouns(spans);
  spans = markOrdinaryNames(spans, gazetteer);
  // Each stage claims the numbers that it recognizes, so bus services are chosen last.
  spans = markLabels(spans, gazetteer);
  spans = markNumberedRoads(spans, gazetteer);
  const { spans: timedSpans, time } = extractTime(spans);
  spans = markServices(timedSpans, gazetteer);
  spans = markStopOfService(spans, gazetteer);
  spans = markUnknownPlaces(spans);

  const mentions = listMentions(spans, gazetteer);
  const features = collectFeatures(spans, mentions, gazetteer);
  return { ...classifyIntent(features), spans, mentions, features, time };
}

export function hasFeature({ features }: Question, ...names: Feature[]): boolean {
  return names.some((name) => features.has(name));
}
