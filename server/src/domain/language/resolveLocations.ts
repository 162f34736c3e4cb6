import { getDistanceMeters } from '../../lib/geo.ts';
import { toUserLocation } from '../../lib/userLocation.ts';
import type { Mention } from '../../nlu/entities/mentions.ts';
import { rankMatches } from '../../nlu/gazetteer/gazetteer.ts';
import type { GazetteerEntry } from '../../nlu/gazetteer/types.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { MAX_CHOICE_COUNT, type Interpretation, type UserContext } from './interpretation.ts';

/** Places whose weights differ by less are equally likely readings. */
const CLOSE_WEIGHT_MARGIN = 0.045;

/** Choosing between places that are closer would not change the answer. */
const DISTINCT_PLACE_METERS = 800;

type LocationSlot = 'from' | 'to' | 'near';

export function toNamedLocation({ name, nameZh, lat, lng }: NamedLocation): NamedLocation {
  return { name, nameZh, lat, lng };
}

/** Lists the best place for the mention, then the equally likely ones that lie elsewhere. */
function listLikelyEntries({ matches }: Mention, { location }: UserContext): GazetteerEntry[] {
  const rankedMatches = rankMatches(matches, location);
  const minWeight = (rankedMatches[0]?.weight ?? 0) - CLOSE_WEIGHT_MARGIN;
  const entries: GazetteerEntry[] = [];
  for (const { entry, weight } of rankedMatches) {
    const isDistinct = entries.every(
      (other) => getDistanceMeters(other, entry) > DISTINCT_PLACE_METERS,
    );
    if (weight >= minWeight && isDistinct) entries.push(entry);
  }
  return entries.slice(0, MAX_CHOICE_COUNT);
}

export function findLocation(mention: Mention, context: UserContext): NamedLocation | undefined {
  switch (mention.kind) {
    case 'userLocation':
      return context.location && toUserLocation(context.location);
    case 'placeholder': {
      const saved = context.savedPlaces?.find(
        ({ placeholder }) => placeholder.toLowerCase() === mention.text,
      );
      return saved && { name: saved.placeholder, lat: saved.lat, lng: saved.lng };
    }
    case 'place':
    case 'unknownName':
      return listLikelyEntries(mention, context).map(toNamedLocation)[0];
  }
}

/** Fills each slot from its mention, and reports the first mention that needs the user's help. */
export function resolveLocations(
  baseQuery: ParsedQuery,
  mentions: [LocationSlot, Mention | undefined][],
  context: UserContext,
): Interpretation {
  const query = { ...baseQuery };
  for (const [slot, mention] of mentions) {
    if (mention) query[slot] = findLocation(mention, context);
  }
  for (const [slot, mention] of mentions) {
    if (!mention || mention.kind === 'userLocation' || query[slot]) continue;
    return { kind: 'unknownName', query, name: mention.text };
  }
  for (const [slot, mention] of mentions) {
    const choices = (mention ? listLikelyEntries(mention, context) : []).map((entry) => ({
      entry,
      query: { ...query, [slot]: toNamedLocation(entry) },
    }));
    if (choices.length > 1) return { kind: 'ambiguousPlace', query, choices };
  }
  return { kind: 'resolved', query };
}
