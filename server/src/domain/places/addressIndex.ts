import { groupBy, uniqueBy } from '../../lib/collections.ts';
import { normalizeText } from '../../nlu/text/normalize.ts';
import type { GeocodeResult } from '../../schemas/places.ts';
import { parseAddressQuery, type AddressQuery } from './addressQuery.ts';
import { toGeocodeResult } from './formatAddress.ts';
import { matchRoad, ROAD_MATCHES, type RoadMatch } from './roadMatch.ts';
import type { Address, Place } from './types.ts';

/** Shorter numbers are block numbers. */
const POSTAL_PREFIX_LENGTH = 4;

/** An HDB block's postal code ends with its number. */
function isHousingBlock({ block, postalCode }: Address): boolean {
  return Number(postalCode?.slice(-3)) === parseInt(block, 10);
}

/** Looks addresses up by postal code, and by block and road. */
export class AddressIndex {
  private readonly addressesByPostalPrefix: Map<string | undefined, Address[]>;
  /** HDB blocks are first, because each has far more residents than a house with its number. */
  private readonly addressesByBlock: Map<string, Address[]>;
  /** The words of each English and Chinese name of a road. */
  private readonly spellingsByRoad: Map<string, string[][]>;

  constructor(addresses: Address[], roads: Place[]) {
    this.addressesByPostalPrefix = groupBy(addresses, ({ postalCode }) =>
      postalCode?.slice(0, POSTAL_PREFIX_LENGTH),
    );
    this.addressesByBlock = groupBy(
      [
        ...addresses.filter(isHousingBlock),
        ...addresses.filter((address) => !isHousingBlock(address)),
      ],
      ({ block }) => block.toLowerCase(),
    );

    const roadsByName = new Map(roads.map((road) => [road.name, road]));
    this.spellingsByRoad = new Map(
      uniqueBy(addresses, ({ road }) => road).map(({ road }) => {
        const { nameZh = [], altNames = [] } = roadsByName.get(road) ?? {};
        const names = [road, nameZh, altNames].flat();
        return [road, names.map((name) => normalizeText(name).split(' '))];
      }),
    );
  }

  /** Returns the address that the whole of `text` names. */
  find(text: string): GeocodeResult | undefined {
    const query = parseAddressQuery(text);
    const [address] = this.listBlocks(
      query,
      query.hasBlockLabel ? ['exact', 'partial', 'mistyped', 'town'] : ['exact'],
    );
    const [postalAddress] = this.listByPostalPrefix(query.postalCode ?? '');
    if (postalAddress && (address || query.words.length === 0)) {
      return toGeocodeResult(postalAddress);
    }
    return address && toGeocodeResult(address);
  }

  /** Lists the addresses that match the start of a postal code, or of a block and its road. */
  search(text: string): GeocodeResult[] {
    const query = parseAddressQuery(text);
    const postalAddresses = this.listByPostalPrefix(query.postalCode ?? text);
    const addresses =
      postalAddresses.length > 0 ? postalAddresses : this.listBlocks(query, ROAD_MATCHES);
    return addresses.map((address) => toGeocodeResult(address));
  }

  private listByPostalPrefix(prefix: string): Address[] {
    const addresses = this.addressesByPostalPrefix.get(prefix.slice(0, POSTAL_PREFIX_LENGTH)) ?? [];
    return addresses.filter(({ postalCode }) => postalCode?.startsWith(prefix));
  }

  /** Lists the blocks that have the best of `acceptedMatches` that any block has. */
  private listBlocks(
    { words, blockIndex }: AddressQuery,
    acceptedMatches: readonly RoadMatch[],
  ): Address[] {
    const block = words[blockIndex];
    if (!block) return [];
    const roadWords = words.toSpliced(blockIndex, 1);
    const addressesByMatch = groupBy(this.addressesByBlock.get(block) ?? [], ({ road }) =>
      this.spellingsByRoad
        .get(road)
        ?.map((spelling) => matchRoad(roadWords, spelling))
        .find(Boolean),
    );
    return acceptedMatches.map((match) => addressesByMatch.get(match)).find(Boolean) ?? [];
  }
}
