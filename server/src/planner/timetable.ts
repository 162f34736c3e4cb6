import type { Footpath, Pattern, StopIndex } from './types.ts';

/** The footpaths that leave stop `s` have the indexes from `offsets[s]` up to `offsets[s + 1]`. */
export interface FootpathIndex {
  offsets: Int32Array;
  footpaths: Footpath[];
  /** Copies of each footpath's fields, which the search reads without following a pointer. */
  stops: Int32Array;
  seconds: Int32Array;
}

/** The calls at stop `s` have the indexes from `offsets[s]` up to `offsets[s + 1]`. */
interface CallIndex {
  offsets: Int32Array;
  patternIndexes: Int32Array;
  positions: Int32Array;
}

/** One service day's patterns and transfers, indexed by stop. */
export interface Timetable<P extends Pattern> {
  stopCount: number;
  patterns: readonly P[];
  calls: CallIndex;
  transfers: FootpathIndex;
}

function toOffsets(counts: number[]): Int32Array {
  let totalCount = 0;
  return Int32Array.from([0, ...counts.map((count) => (totalCount += count))]);
}

export function indexFootpaths(footpathsByStop: Footpath[][]): FootpathIndex {
  const footpaths = footpathsByStop.flat();
  return {
    offsets: toOffsets(footpathsByStop.map(({ length }) => length)),
    footpaths,
    stops: Int32Array.from(footpaths, ({ stop }) => stop),
    seconds: Int32Array.from(footpaths, ({ seconds }) => seconds),
  };
}

export function listFootpathsFrom(
  { offsets, footpaths }: FootpathIndex,
  stop: StopIndex,
): Footpath[] {
  return footpaths.slice(offsets[stop], offsets[stop + 1]);
}

function indexCalls(patterns: readonly Pattern[], stopCount: number): CallIndex {
  const callCounts = new Array<number>(stopCount).fill(0);
  for (const { stops } of patterns) {
    for (const stop of stops) callCounts[stop]! += 1;
  }
  const offsets = toOffsets(callCounts);
  const patternIndexes = new Int32Array(offsets[stopCount]!);
  const positions = new Int32Array(patternIndexes.length);
  const nextIndexes = offsets.slice();
  patterns.forEach(({ stops }, patternIndex) => {
    stops.forEach((stop, position) => {
      const index = nextIndexes[stop]!;
      nextIndexes[stop] = index + 1;
      patternIndexes[index] = patternIndex;
      positions[index] = position;
    });
  });
  return { offsets, patternIndexes, positions };
}

export function buildTimetable<P extends Pattern>(
  patterns: readonly P[],
  transfers: FootpathIndex,
): Timetable<P> {
  const stopCount = transfers.offsets.length - 1;
  return { stopCount, patterns, calls: indexCalls(patterns, stopCount), transfers };
}
