import { describe, expect, it } from 'vitest';
import { NodePositions } from '../nodePositions.ts';

const IDS = [3, 5, 8, 2 ** 33];

function buildNodePositions(ids) {
  const positions = new NodePositions();
  for (const [index, id] of ids.entries()) positions.addNode({ id, lat: index, lon: 103.8 });
  return positions;
}

describe('NodePositions', () => {
  it('finds every node, also with an id beyond 32 bits', () => {
    const positions = buildNodePositions(IDS);

    expect(IDS.map((id) => positions.findPosition(id).lat)).toEqual([0, 1, 2, 3]);
  });

  it.each([1, 4, 2 ** 34])('has no position for the missing id %d', (id) => {
    expect(buildNodePositions(IDS).findPosition(id)).toBeUndefined();
  });

  it('rejects nodes that are out of order', () => {
    expect(() => buildNodePositions([5, 3])).toThrow('sorted by id');
  });
});
