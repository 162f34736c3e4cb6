import { describe, expect, it } from 'vitest';
import { getDistanceMeters } from '../../../lib/geo.ts';
import { getInterchangeSeconds } from '../interchanges.ts';
import { findStation, STATIONS } from '../stations.ts';
import { TRACKS } from '../tracks.ts';

describe('the station table', () => {
  it('gives every station a Chinese name', () => {
    expect(STATIONS.filter(({ nameZh }) => !/^\p{Script=Han}+$/u.test(nameZh))).toEqual([]);
  });

  it('uses each code once', () => {
    const codes = STATIONS.flatMap((station) => station.codes);

    expect(new Set(codes).size).toBe(codes.length);
  });

  it('puts every station on a track', () => {
    expect(new Set(TRACKS.flatMap(({ stations }) => stations)).size).toBe(STATIONS.length);
  });

  it('puts adjacent stations within 5 km of each other', () => {
    const hopMeters = TRACKS.flatMap(({ stations }) =>
      stations.slice(1).map((station, index) => getDistanceMeters(stations[index], station)),
    );

    expect(Math.max(...hopMeters)).toBeLessThan(5000);
  });

  it.each([
    ['cc15', 'Bishan'],
    ['CG', 'Tanah Merah'],
    ['CE2', 'Marina Bay'],
    ['TE10', undefined],
  ])('resolves the code %s to %s', (code, name) => {
    expect(findStation(code)?.name).toBe(name);
  });
});

describe('getInterchangeSeconds', () => {
  it('applies a listed walk in both directions', () => {
    expect(getInterchangeSeconds('EW2', 'DT32')).toBe(420);
    expect(getInterchangeSeconds('DT32', 'EW2')).toBe(420);
  });
});
