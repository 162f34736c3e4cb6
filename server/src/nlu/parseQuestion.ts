import { classifyIntent, type Classification } from './classifyIntent.ts';
import { markLabels } from './entities/labels.ts';
import { listMentions } from './entities/mentions.ts';
import { markService } from './entities/services.ts';
import { markStopOfService } from './entities/serviceStops.ts';
import { extractTime } from './entities/times.ts';
import { collectFeatures, type Feature } from './features.ts';
import type { SlotSource } from './fillSlots.ts';
import type { Gazetteer } from './gazetteer/gazetteer.ts';
import { matchPhrases } from './matching/matchPhrases.ts';
import type { PhraseIndex } from './matching/phraseIndex.ts';
import { tokenize } from './text/normalize.ts';

export interface ParserIndexes {
  gazetteer: Gazetteer;
  phraseIndex: PhraseIndex;
}

/** What the text says by itself, before the user's position and the previous query are applied. */
export interface Question extends Classification, SlotSource {
  features: ReadonlySet<Feature>;
}

export function parseQuestion(
  text: string,
  { gazetteer, phraseIndex }: ParserIndexes,
  now: Date,
): Question {
  const phrases = matchPhrases(tokenize(text), phraseIndex);
  // Each stage claims the numbers that it recognizes, so the bus service is chosen last.
  const { spans: timedSpans, slots: timeSlots } = extractTime(markLabels(phrases, gazetteer), now);
  const spans = markStopOfService(markService(timedSpans, gazetteer), gazetteer);
  const mentions = listMentions(spans, gazetteer);
  const features = collectFeatures(spans, mentions);
  return { ...classifyIntent(features), spans, mentions, features, timeSlots };
}

export function hasFeature({ features }: Question, ...names: Feature[]): boolean {
  return names.some((name) => features.has(name));
}
