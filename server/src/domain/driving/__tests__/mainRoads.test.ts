import { describe, expect, it } from 'vitest';
import { listMainRoads } from '../mainRoads.ts';

function buildSection(name, distanceMeters, nameZh?) {
  return { road: { name, nameZh }, distanceMeters };
}

describe('listMainRoads', () => {
  it('merges the sections of one road', () => {
    const sections = [
      buildSection('Orchard Road', 300),
      buildSection('Orchard Road', 400, '乌节路'),
    ];

    expect(listMainRoads(sections)).toEqual([
      { name: 'Orchard Road', nameZh: '乌节路', distanceM: 700 },
    ]);
  });

  it('omits unnamed and very short roads', () => {
    expect(listMainRoads([buildSection(undefined, 900), buildSection('Short Street', 50)])).toEqual(
      [],
    );
  });

  it('keeps the four longest roads in the order driven', () => {
    const metersByName = { ECP: 900, MCE: 300, AYE: 5000, CTE: 400, SLE: 2000 };
    const sections = Object.entries(metersByName).map(([name, meters]) =>
      buildSection(name, meters),
    );

    expect(listMainRoads(sections).map(({ name }) => name)).toEqual(['ECP', 'AYE', 'CTE', 'SLE']);
  });
});
