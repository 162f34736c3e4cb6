import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildCoordinates,
  buildDriveNetwork,
  buildWay,
} from '../../../../test/builders/streets.ts';
import { createReferenceSearch, getPathCost } from '../../../../test/referenceStreetSearch.ts';
import { uniqueBy } from '../../../lib/collections.ts';
import { toCoordinates } from '../plane.ts';

const GRID_SIZE = 6;
const BLOCK_METERS = 300;

function findCost(network, from, to) {
  return getPathCost(network.findPath(buildCoordinates(...from), buildCoordinates(...to)));
}

/** Lists the sides of the blocks of a square grid, each with two points between its ends. */
function listBlockSides() {
  const sides = [];
  for (let line = 0; line < GRID_SIZE; line++) {
    for (let block = 0; block < GRID_SIZE - 1; block++) {
      const isBoundary = line === 0 || line === GRID_SIZE - 1;
      const points = [0, 70, 190, BLOCK_METERS].map((offset) => [
        block * BLOCK_METERS + offset,
        line * BLOCK_METERS,
      ]);
      sides.push({ points, isBoundary }, { points: points.map(([x, y]) => [y, x]), isBoundary });
    }
  }
  return sides;
}

/** The boundary is two-way, so that the first way is always in a large component. */
function createSideArbitrary({ points, isBoundary }) {
  const directions = isBoundary ? ['both'] : ['both', 'forward', 'backward', 'none'];
  return fc
    .tuple(fc.constantFrom(...directions), fc.constantFrom(0.05, 0.12, 0.25))
    .map(([direction, costPerMeter]) => {
      if (direction === 'none') return [];
      const road = { costPerMeter, isOneWay: direction !== 'both' };
      return [buildWay(direction === 'backward' ? points.toReversed() : points, road)];
    });
}

describe('findPath', () => {
  it('goes round the block to reach a point behind it on a one-way street', () => {
    // prettier-ignore
    const block = buildWay([[0, 0], [100, 0], [100, 100], [0, 100], [0, 0]], { isOneWay: true });

    expect(findCost(buildDriveNetwork([block]), [60, 0], [40, 0])).toBeCloseTo(380);
  });

  it('does not start on a one-way road that has no exit', () => {
    // prettier-ignore
    const network = buildDriveNetwork([
      buildWay([[0, 0], [100, 0]]),
      buildWay([[100, 0], [100, 50]], { isOneWay: true }),
    ]);

    expect(findCost(network, [100, 40], [0, 0])).toBeCloseTo(100);
  });

  it('does not start on an expressway, even when it is the nearest road', () => {
    // prettier-ignore
    const network = buildDriveNetwork([
      buildWay([[0, 0], [500, 0]]),
      buildWay([[0, 0], [0, 50], [500, 50], [500, 0]], { isGradeSeparated: true }),
    ]);

    expect(findCost(network, [250, 45], [300, 0])).toBeCloseTo(50);
  });

  it('equals plain Dijkstra on the uncontracted ways of generated networks', () => {
    const waysArbitrary = fc
      .tuple(...listBlockSides().map(createSideArbitrary))
      .map((ways) => ways.flat());

    const property = fc.property(waysArbitrary, fc.nat(), (ways, originIndex) => {
      const network = buildDriveNetwork(ways);
      const computeCosts = createReferenceSearch(ways);
      const vertices = uniqueBy(
        ways.flatMap((way) => way.vertices),
        ({ id }) => id,
      );
      const costsById = new Map(vertices.map(({ id }) => [id, computeCosts(id)]));
      const cornerId = vertices[0].id;
      const connected = vertices.filter(
        ({ id }) => costsById.get(cornerId).has(id) && costsById.get(id).has(cornerId),
      );
      const origin = connected[originIndex % connected.length];

      for (const destination of connected) {
        const path = network.findPath(toCoordinates(origin), toCoordinates(destination));
        expect(getPathCost(path)).toBeCloseTo(costsById.get(origin.id).get(destination.id));
      }
    });

    fc.assert(property, { seed: 20270108, numRuns: 30 });
  });
});
