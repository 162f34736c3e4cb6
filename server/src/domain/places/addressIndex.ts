import { groupBy, uniqueBy } from '../../lib/collections.ts';
import { normalizeText } from '../../nlu/text/normalize.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { GeocodeResult } from '../../schemas/places.ts';
import { parseAddressQuery, type AddressQuery } from './addressQuery.ts';
import { toGeocodeResult } from './formatAddress.ts';
import { matchRoad, ROAD_MATCHES, type RoadMatch } from './roadMatch.ts';
import type { Address } from './types.ts';

/** Looks addresses up by postal code, and by block and road. */
export class AddressIndex {
  private readonly addressesByPostalCode: Map<string | null, Address>;
  private readonly addressesByBlock: Map<string, Address[]>;
  /** The words of each road's English name and, where it has one, its Chinese name. */
  private readonly spellingsByRoad: Map<string, string[][]>;

  constructor(addresses: Address[], roads: NamedLocation[]) {
    this.addressesByPostalCode = new Map(
      addresses.toReversed().map((address) => [address.postalCode, address]),
    );
    this.addressesByBlock = groupBy(addresses, ({ block }) => block.toLowerCase());

    const chineseNames = new Map(roads.map(({ name, nameZh }) => [name, nameZh]));
    this.spellingsByRoad = new Map(
      uniqueBy(addresses, ({ road }) => road).map(({ road }) => {
        const names = [road, chineseNames.get(road) ?? []].flat();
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
    const postalAddress = this.findByPostalCode(query);
    if (postalAddress && (address || query.words.length === 0)) {
      return toGeocodeResult(postalAddress);
    }
    return address && toGeocodeResult(address);
  }

  /** Lists the addresses that match a postal code, or a block and the start of its road. */
  search(text: string): GeocodeResult[] {
    const query = parseAddressQuery(text);
    const postalAddress = this.findByPostalCode(query);
    const addresses = postalAddress ? [postalAddress] : this.listBlocks(query, ROAD_MATCHES);
    return addresses.map((address) => toGeocodeResult(address));
  }

  private findByPostalCode({ postalCode }: AddressQuery): Address | undefined {
    return postalCode ? this.addressesByPostalCode.get(postalCode) : undefined;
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
