import { filterOrKeepAll } from '../../lib/collections.ts';
import { toUserLocation } from '../../lib/userLocation.ts';
import { isLocated, splitMention, type Mention } from '../../nlu/entities/mentions.ts';
import { toAddressMatch } from '../../nlu/entities/placeMatches.ts';
import { hasConcept } from '../../nlu/matching/span.ts';
import { hasFeature, type Question } from '../../nlu/parseQuestion.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Interpretation, ResolutionContext } from './interpretation.ts';
import { resolveLocations } from './resolveLocations.ts';

const BRANCH_RADIUS_METERS = 2000;

/** Moves a mention such as "ikea alexandra" from the area to the shop in it. */
function locateBranch(mention: Mention, { places }: ResolutionContext): Mention {
  const searchTerm = mention.parts.find(({ slots }) => slots?.searchTerm)?.slots?.searchTerm;
  const area = mention.parts.find((part) => part.places)?.places?.[0]?.entry;
  if (!searchTerm || !area || area !== mention.matches[0]?.entry) return mention;
  const [branch] = places.nearby.listByTerm(area, searchTerm);
  const isInArea = branch && branch.distanceM <= BRANCH_RADIUS_METERS;
  return isInArea ? { ...mention, matches: [toAddressMatch(branch)] } : mention;
}

/** Leaves out the later legs of "go to Clementi, then Holland Village". */
function listFirstLegMentions({ spans, mentions }: Question): readonly Mention[] {
  const getStart = ({ parts }: Mention): number => spans.findIndex((span) => span === parts[0]);
  const destination = mentions.find((mention) => isLocated(mention) && mention.role === 'to');
  if (!destination) return mentions;
  const legEnd = getStart(destination) + destination.parts.length;
  if (!hasConcept(spans[legEnd], 'afterwards')) return mentions;
  return mentions.filter((mention) => getStart(mention) < legEnd || mention.role === 'from');
}

function listEndpointMentions(question: Question): readonly Mention[] {
  const mentions = listFirstLegMentions(question).filter(({ role }) => role !== 'via');
  // In "going to work from Bedok to Bugis", the two known places are the endpoints.
  const located = mentions.filter(isLocated);
  if (located.length >= 2) return located;
  const isUnmarkedPair =
    mentions.length === 1 &&
    !mentions[0]?.role &&
    hasFeature(question, 'price', 'howLong', 'walk', 'bus', 'train', 'drive');
  if (isUnmarkedPair) return mentions.flatMap(splitMention);
  return mentions.filter(
    (mention) => located.includes(mention) || !mention.role || mention.role !== located[0]?.role,
  );
}

/** Whether a lone name is the missing origin, or corrects it: "I mean Bedok" after Bedok North. */
function isNewOrigin(mention: Mention | undefined, { from, to }: ParsedQuery): boolean {
  if (!to) return false;
  const getFirstWord = (name = ''): string | undefined => name.split(' ')[0];
  return !from || getFirstWord(from.name) === getFirstWord(mention?.matches[0]?.entry.name);
}

function assignEndpoints(
  mentions: readonly Mention[],
  query: ParsedQuery,
): [from?: Mention, to?: Mention] {
  const origin =
    mentions.findLast(({ role }) => role === 'from') ??
    mentions.find(({ kind, role }) => kind === 'userLocation' && role !== 'to');
  // "Between Kovan and Westgate, leaving from Kovan" names the origin twice.
  const others = filterOrKeepAll(
    mentions.filter((mention) => mention !== origin),
    ({ text }) => text !== origin?.text,
  );
  const destination =
    others.findLast(({ role }) => role === 'to') ?? others.find(({ role }) => role === 'towards');
  if (origin) return [origin, destination ?? others[0]];
  if (destination) return [others.find((mention) => mention !== destination), destination];
  const [first, second] = others;
  return second || isNewOrigin(first, query) ? [first, second] : [undefined, first];
}

export function resolveTrip(
  query: ParsedQuery,
  question: Question,
  context: ResolutionContext,
): Interpretation {
  const mentions = listEndpointMentions(question).map((mention) => locateBranch(mention, context));
  const [origin, destination] = assignEndpoints(mentions, query);
  const from = query.from ?? (context.location && toUserLocation(context.location));
  return resolveLocations(
    { ...query, from },
    [
      ['from', origin],
      ['to', destination],
    ],
    context,
  );
}
