import { describe, expect, it } from 'vitest';
import { buildCoordinates, buildWalkNetwork, buildWay } from '../../../../test/builders/streets.ts';
import { encodePolyline } from '../../../lib/polyline.ts';

// Two banks of a canal, 40 m apart, with a bridge at the east end.
// prettier-ignore
const canal = buildWalkNetwork([
  buildWay([[0, 0], [1000, 0]]),
  buildWay([[1000, 0], [1000, 40]]),
  buildWay([[0, 40], [1000, 40]]),
]);

function findWalk(network, from, to, maxMeters?) {
  return network.findWalk(buildCoordinates(...from), buildCoordinates(...to), maxMeters);
}

describe('findWalk', () => {
  it('crosses a canal by its bridge', () => {
    expect(findWalk(canal, [700, 0], [700, 40]).distanceMeters).toBe(640);
  });

  it('stays on one edge between two points in its middle', () => {
    expect(findWalk(canal, [400, 0], [450, 0]).distanceMeters).toBe(50);
  });

  it('counts the straight lines to and from the path', () => {
    expect(findWalk(canal, [400, -200], [450, -10]).distanceMeters).toBe(260);
  });

  // prettier-ignore
  const bridgeWalk = [[700, -20], [700, 0], [1000, 0], [1000, 40], [900, 40], [900, 50]];

  it.each([
    ['forward', bridgeWalk],
    ['backward', bridgeWalk.toReversed()],
  ])('draws every bend of a contracted edge %s', (_, points) => {
    const expectedPolyline = encodePolyline(points.map(([x, y]) => buildCoordinates(x, y)));

    expect(findWalk(canal, points[0], points.at(-1)).polyline).toBe(expectedPolyline);
  });

  it('takes the shorter way round a ring that has no junction', () => {
    // prettier-ignore
    const ring = buildWalkNetwork([buildWay([[0, 0], [100, 0], [100, 100], [0, 100], [0, 0]])]);

    expect(findWalk(ring, [10, 0], [0, 20]).distanceMeters).toBe(30);
  });

  it('ignores a nearer path that is cut off from the network', () => {
    // prettier-ignore
    const network = buildWalkNetwork([
      buildWay([[0, 0], [100, 0], [200, 0]]),
      buildWay([[0, 30], [10, 30]]),
    ]);

    expect(findWalk(network, [0, 30], [200, 0]).distanceMeters).toBe(230);
  });

  it('finds no walk longer than maxMeters', () => {
    expect(findWalk(canal, [700, 0], [700, 40], 600)).toBeUndefined();
  });

  it('finds no walk from a point far from every path', () => {
    expect(findWalk(canal, [500, -1500], [500, 0])).toBeUndefined();
  });
});

describe('listReachable', () => {
  const targets = canal.indexTargets([
    { name: 'opposite bank', ...buildCoordinates(700, 40) },
    { name: 'bridge', ...buildCoordinates(1000, 20) },
    { name: 'same bank', ...buildCoordinates(600, 0) },
    { name: 'offshore', ...buildCoordinates(700, -1500) },
  ]);

  function listDistances(maxMeters) {
    return canal
      .listReachable(buildCoordinates(700, 0), targets, maxMeters)
      .map(({ item, distanceMeters }) => `${item.name} ${distanceMeters}`);
  }

  it('orders the targets on the network by walking distance', () => {
    expect(listDistances(5000)).toEqual(['same bank 100', 'bridge 320', 'opposite bank 640']);
  });

  it('omits a target that is near only in a straight line', () => {
    expect(listDistances(500)).toEqual(['same bank 100', 'bridge 320']);
  });
});
