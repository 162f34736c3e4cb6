import { describe, expect, it } from 'vitest';
import { listWays, readHighways } from '../highways.ts';
import { DRIVE_PROFILE, WALK_PROFILE } from '../profiles.ts';

const NODE_IDS = [1, 2, 3, 4, 5];

/** Reads one way through five nodes. `middleNode` overrides the fields of node 3. */
async function readWays(profile, tags, middleNode = {}) {
  const highways = await readHighways(async (visitElement) => {
    for (const id of NODE_IDS) {
      visitElement({
        type: 'node',
        id,
        lat: 1.3,
        lon: 103.8 + id / 1000,
        ...(id === 3 && middleNode),
      });
    }
    visitElement({ type: 'way', id: 1, refs: NODE_IDS, tags: { highway: 'residential', ...tags } });
  });
  return listWays(highways, profile).map(({ vertices, road }) => ({
    ids: vertices.map(({ id }) => id),
    ...road,
  }));
}

describe('access tags', () => {
  it.each([
    [{ highway: 'residential' }, true, true],
    [{ highway: 'footway' }, true, false],
    [{ highway: 'motorway' }, false, true],
    [{ highway: 'motorway_link' }, false, true],
    [{ highway: 'trunk', motorroad: 'yes' }, false, true],
    [{ highway: 'construction' }, false, false],
    [{ foot: 'no' }, false, true],
    [{ access: 'private' }, false, false],
    [{ access: 'destination' }, true, true],
    [{ access: 'no', foot: 'yes' }, true, false],
    [{ motor_vehicle: 'no', motorcar: 'yes' }, true, true],
  ])('%o is walkable=%s and drivable=%s', async (tags, isWalkable, isDrivable) => {
    expect(await readWays(WALK_PROFILE, tags)).toHaveLength(Number(isWalkable));
    expect(await readWays(DRIVE_PROFILE, tags)).toHaveLength(Number(isDrivable));
  });
});

describe('one-way tags', () => {
  it.each([
    [{}, false],
    [{ oneway: 'yes' }, true],
    [{ junction: 'roundabout' }, true],
    [{ highway: 'motorway' }, true],
    [{ highway: 'motorway', oneway: 'no' }, false],
  ])('%o gives isOneWay=%s', async (tags, isOneWay) => {
    expect(await readWays(DRIVE_PROFILE, tags)).toMatchObject([{ ids: NODE_IDS, isOneWay }]);
  });

  it('reverses a way with oneway=-1', async () => {
    expect(await readWays(DRIVE_PROFILE, { oneway: '-1' })).toMatchObject([
      { ids: [5, 4, 3, 2, 1], isOneWay: true },
    ]);
  });

  it('does not apply to pedestrians', async () => {
    const [way] = await readWays(WALK_PROFILE, { oneway: 'yes' });

    expect(way).not.toHaveProperty('isOneWay');
  });
});

describe('nodes', () => {
  const SPLIT_WAYS = [{ ids: [1, 2] }, { ids: [4, 5] }];

  it('stops cars but not pedestrians at a bollard', async () => {
    const bollard = { tags: { barrier: 'bollard' } };

    expect(await readWays(DRIVE_PROFILE, {}, bollard)).toMatchObject(SPLIT_WAYS);
    expect(await readWays(WALK_PROFILE, {}, bollard)).toMatchObject([{ ids: NODE_IDS }]);
  });

  it('splits a way at a private gate', async () => {
    const gate = { tags: { barrier: 'gate', access: 'private' } };

    expect(await readWays(WALK_PROFILE, {}, gate)).toMatchObject(SPLIT_WAYS);
  });

  it('splits a way where it leaves the service area', async () => {
    expect(await readWays(DRIVE_PROFILE, {}, { lat: 1.7 })).toMatchObject(SPLIT_WAYS);
  });
});
