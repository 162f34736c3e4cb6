import { readdirSync, readFileSync } from 'node:fs';
import { getDistanceMeters } from '../src/lib/geo.ts';
import type { AskResponse } from '../src/schemas/ask.ts';
import type { Coordinates, Lang } from '../src/schemas/common.ts';
import type { ParsedQuery } from '../src/schemas/query.ts';

const QUESTION_DIRECTORY = new URL('data/questions/', import.meta.url);
const MAX_LOCATION_ERROR_METERS = 600;

export interface LabelledQuestion {
  text: string;
  location?: Coordinates;
  expected: Omit<ParsedQuery, 'station'> & {
    lang: Lang;
    station?: string;
    stopCodes?: string[];
    needsLocation?: boolean;
  };
}

export function listQuestionFiles(): string[] {
  return readdirSync(QUESTION_DIRECTORY).sort();
}

export function readLabelledQuestions(fileName: string): LabelledQuestion[] {
  const lines = readFileSync(new URL(fileName, QUESTION_DIRECTORY), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

/** Lists the names of the labelled fields that the response gets wrong. */
export function listMismatches(
  { expected }: LabelledQuestion,
  { query, clarification }: Pick<AskResponse, 'query' | 'clarification'>,
): string[] {
  const wrongValues = (['intent', 'serviceNo', 'line', 'checkpoint', 'campus'] as const).filter(
    (slot) => expected[slot] && expected[slot] !== query[slot],
  );
  const wrongLocations = (['from', 'to', 'near'] as const).filter((slot) => {
    const [expectedLocation, location] = [expected[slot], query[slot]];
    if (!expectedLocation) return false;
    return !location || getDistanceMeters(expectedLocation, location) > MAX_LOCATION_ERROR_METERS;
  });
  const otherChecks = {
    stopCodes: expected.stopCodes?.includes(query.stopCode ?? '') ?? true,
    station: !expected.station || expected.station === query.station?.name,
    needsLocation: !expected.needsLocation || clarification?.kind === 'location',
  };
  const failedChecks = Object.entries(otherChecks).flatMap(([name, passes]) =>
    passes ? [] : name,
  );
  return [...wrongValues, ...wrongLocations, ...failedChecks];
}
