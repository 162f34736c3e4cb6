import { describe, expect, it } from 'vitest';
import { CHECKPOINTS, classifyApproach } from '../checkpoints.ts';

function classifySegment(overrides) {
  const segment = { expressway: 'BKE', endPoint: 'WOODLANDS CENTRE', minutes: 1, ...overrides };
  return classifyApproach(CHECKPOINTS.woodlands, [segment]);
}

describe('classifyApproach', () => {
  it.each([
    [2, 'clear'],
    [3, 'slow'],
    [4, 'slow'],
    [5, 'jammed'],
  ])('classifies %i minutes as %s', (minutes, expected) => {
    expect(classifySegment({ minutes })).toBe(expected);
  });

  it('is unknown when the feed lacks the last segment', () => {
    expect(classifySegment({ endPoint: 'MANDAI RD' })).toBe('unknown');
  });
});
