import { listPrefixSums } from '../lib/aggregates.ts';
import { LowerBoundGraph } from './lowerBounds.ts';
import { StopLabels } from './stopLabels.ts';
import type { Footpath, Pattern } from './types.ts';

/** The footpaths that leave stop `s` have the indexes from `offsets[s]` up to `offsets[s + 1]`. */
export interface FootpathIndex {
  byStop: Footpath[][];
  offsets: Int32Array;
  footpaths: Footpath[];
  /** Copies of each footpath's fields, which the search reads without following a pointer. */
  stops: Int32Array;
  seconds: Int32Array;
  meters: Int32Array;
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
  /** A change of vehicles at one stop needs a footpath from that stop to itself. */
  transfers: FootpathIndex;
  lowerBounds: LowerBoundGraph;
  labels: StopLabels;
}

export function indexFootpaths(byStop: Footpath[][]): FootpathIndex {
  const footpaths = byStop.flat();
  return {
    byStop,
    offsets: listPrefixSums(byStop.map(({ length }) => length)),
    footpaths,
    stops: Int32Array.from(footpaths, ({ stop }) => stop),
    seconds: Int32Array.from(footpaths, ({ seconds }) => seconds),
    meters: Int32Array.from(footpaths, ({ meters }) => meters),
  };
}

function indexCalls(patterns: readonly Pattern[], stopCount: number): CallIndex {
  const callCounts = new Array<number>(stopCount).fill(0);
  for (const { stops } of patterns) {
    for (const stop of stops) callCounts[stop]! += 1;
  }
  const offsets = listPrefixSums(callCounts);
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
  const stopCount = transfers.byStop.length;
  return {
    stopCount,
    patterns,
    calls: indexCalls(patterns, stopCount),
    transfers,
    lowerBounds: new LowerBoundGraph(patterns, transfers.byStop),
    labels: new StopLabels(stopCount),
  };
}

/** `patterns` must be parts of the timetable's own, so that its lower bounds still hold. */
export function restrictTimetable<P extends Pattern>(
  timetable: Timetable<P>,
  patterns: readonly P[],
): Timetable<P> {
  return { ...timetable, patterns, calls: indexCalls(patterns, timetable.stopCount) };
}
