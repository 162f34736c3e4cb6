import type { Point } from './plane.ts';
import type { Topology } from './topology.ts';

/** How one mode of travel uses a way. Cost is meters on foot and seconds by car. */
export interface Road {
  costPerMeter: number;
  isOneWay?: boolean;
  /** An expressway, ramp, viaduct or tunnel, where no trip starts or ends. */
  isGradeSeparated?: boolean;
  name?: string;
  nameZh?: string;
}

/** Ways connect where they share a vertex `id`. */
export interface Vertex extends Point {
  id: number;
}

export interface Way {
  /** In the direction of travel when the road is one-way. */
  vertices: Vertex[];
  road: Road;
}

/** A strongly connected graph whose nodes are junctions and whose edges keep their geometry. */
export interface StreetGraph extends Topology {
  arcCosts: Float32Array;
  roads: Road[];
  edgeRoadIndexes: Uint32Array;
  edgeMeters: Float32Array;
  /** Edge `e` passes through the points from `edgePointOffsets[e]` up to `[e + 1]`. */
  edgePointOffsets: Uint32Array;
  pointXs: Float32Array;
  pointYs: Float32Array;
  /** A KDBush index of sample points along the edges, and the edge of each sample. */
  sampleTreeData: ArrayBufferLike;
  sampleEdges: Uint32Array;
}

export type UnindexedGraph = Omit<StreetGraph, 'sampleTreeData' | 'sampleEdges'>;

/** A position on an edge, from `fraction` 0 at its first point to 1 at its last. */
export interface EdgePosition {
  edge: number;
  fraction: number;
}

/** The part of an edge that a path covers. It runs backward when `toFraction` is the smaller. */
export interface EdgeSpan {
  edge: number;
  fromFraction: number;
  toFraction: number;
}
