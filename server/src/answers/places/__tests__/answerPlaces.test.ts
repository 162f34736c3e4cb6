import { describe, expect, it } from 'vitest';
import { buildPlace, CENTER } from '../../../../test/builders/places.ts';
import { FRIDAY_NOON } from '../../../../test/testDoubles.ts';
import { NearbySearch } from '../../../domain/places/nearbySearch.ts';
import { toUserLocation } from '../../../lib/userLocation.ts';
import { answerPlaces } from '../answerPlaces.ts';

function getLaksaReply(stallDistanceMeters) {
  const nearby = new NearbySearch([
    buildPlace('Katong Laksa', { distanceMeters: stallDistanceMeters }),
    buildPlace('Shunfu Mart', { distanceMeters: 400, kind: 'hawker', category: 'hawker' }),
  ]);
  const query = { intent: 'places', near: toUserLocation(CENTER), searchTerm: 'laksa' };
  const context = { services: { places: { nearby } }, lang: 'en', now: new Date(FRIDAY_NOON) };
  return answerPlaces(query, context).text;
}

describe('answerPlaces', () => {
  it('adds a nearer hawker centre when the dish is a long walk away', () => {
    expect(getLaksaReply(1300)).toMatch(/^Try Katong Laksa.* Shunfu Mart, .* may have it too\.$/);
  });

  it('names only the stall when it is close', () => {
    expect(getLaksaReply(600)).not.toContain('Shunfu Mart');
  });
});
