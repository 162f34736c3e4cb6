import type { Question } from '../../nlu/parseQuestion.ts';
import { normalizeText } from '../../nlu/text/normalize.ts';
import type { CampusId } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import { SHUTTLE_ROUTES, SHUTTLE_STOPS } from '../campus/shuttleTable.ts';
import { toNamedLocation } from './resolveLocations.ts';

const DESTINATION_MARKER_PATTERN = / (?:to|towards|go|going|去|到|往) $/;
const ORIGIN_MARKER_PATTERN = / (?:from|从) $/;

interface CampusItem {
  campus: CampusId;
  name: string;
  nameZh?: string;
  aliases: string[];
}

interface Spelling<Item> {
  item: Item;
  /** Normalized, with a space at each end so that it matches whole words. */
  text: string;
}

function listSpellings<Item extends CampusItem>(items: readonly Item[]): Spelling<Item>[] {
  return items
    .flatMap((item) =>
      [item.name, item.nameZh ?? item.name, ...item.aliases].map((name) => ({
        item,
        text: ` ${normalizeText(name)} `,
      })),
    )
    .sort((left, right) => right.text.length - left.text.length);
}

const ROUTE_SPELLINGS = listSpellings(SHUTTLE_ROUTES);
const STOP_SPELLINGS = listSpellings(SHUTTLE_STOPS);

/** Lists the items that `text` names, in order. A longer name hides the names inside it. */
function listOccurrences<Item extends CampusItem>(
  text: string,
  spellings: Spelling<Item>[],
  campus: CampusId | undefined,
): { item: Item; offset: number }[] {
  const occurrences = [];
  let remainingText = text;
  for (const { item, text: spelling } of spellings) {
    const offset = remainingText.indexOf(spelling);
    if (offset < 0 || (campus && item.campus !== campus)) continue;
    occurrences.push({ item, offset });
    remainingText = remainingText.replace(spelling, ' '.repeat(spelling.length));
  }
  return occurrences.sort((left, right) => left.offset - right.offset);
}

/**
 * Names such as "red", "science" and "museum" mean a route or a stop only in a campus question, so
 * they are matched here and not in the gazetteer.
 */
export function resolveCampus(query: ParsedQuery, { spans }: Question): ParsedQuery {
  const text = ` ${spans.map((span) => span.text).join(' ')} `;
  const route = listOccurrences(text, ROUTE_SPELLINGS, query.campus)[0]?.item;
  const stops = listOccurrences(text, STOP_SPELLINGS, query.campus ?? route?.campus);
  const [markedOrigin, markedDestination] = [ORIGIN_MARKER_PATTERN, DESTINATION_MARKER_PATTERN].map(
    (pattern) => stops.find(({ offset }) => pattern.test(text.slice(0, offset + 1))),
  );
  const destination =
    markedDestination ?? (markedOrigin && stops.find((stop) => stop !== markedOrigin));
  const origin = markedOrigin ?? stops.find((stop) => stop !== destination);
  return {
    ...query,
    campus: query.campus ?? route?.campus ?? stops[0]?.item.campus,
    serviceNo: route?.id ?? query.serviceNo,
    shuttleStopId: origin?.item.id ?? query.shuttleStopId,
    to: destination && toNamedLocation(destination.item),
  };
}
