import { groupBy, uniqueBy } from '../../lib/collections.ts';
import { normalizeText } from '../../nlu/text/normalize.ts';
import { startsWithDigit } from '../../nlu/text/token.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { GeocodeResult } from '../../schemas/places.ts';
import { parseAddressQuery, type AddressQuery } from './addressQuery.ts';
import { formatFullAddress, formatStreetAddress } from './formatAddress.ts';
import type { Address } from './types.ts';

/** The words that tell the numbered roads of one town apart. */
const ROAD_TYPES = new Set([
  'avenue',
  'street',
  'drive',
  'lorong',
  'road',
  'jalan',
  '道',
  '街',
  '巷',
  '路',
]);

const MIN_BUILDING_PREFIX_LENGTH = 3;

interface Building {
  name: string;
  address: Address;
}

/** From the best match to the worst. `town`: the text has the right town and the wrong road. */
const ROAD_MATCHES = ['exact', 'partial', 'prefix', 'town'] as const;
type RoadMatch = (typeof ROAD_MATCHES)[number];

function matchRoad(words: string[], roadWords: string[]): RoadMatch | undefined {
  const isInRoad = (word: string): boolean => roadWords.includes(word);
  const nameWords = words.filter((word) => !ROAD_TYPES.has(word) && !startsWithDigit(word));
  if (nameWords.length === 0) return undefined;
  if (words.every(isInRoad)) return words.length === roadWords.length ? 'exact' : 'partial';

  const lastWord = words.at(-1) ?? '';
  if (words.slice(0, -1).every(isInRoad) && roadWords.some((word) => word.startsWith(lastWord))) {
    return 'prefix';
  }
  return nameWords.every(isInRoad) ? 'town' : undefined;
}

function toResult(address: Address, name = formatStreetAddress(address)): GeocodeResult {
  return { name, address: formatFullAddress(address), lat: address.lat, lng: address.lng };
}

/** Looks addresses up by postal code, by block and road, and by building name. */
export class AddressIndex {
  private readonly addressesByPostalCode = new Map<string | null, Address>();
  private readonly addressesByBlock: Map<string, Address[]>;
  private readonly buildingsByKey: Map<string, Building>;
  /** The words of each road's English name and, where it has one, its Chinese name. */
  private readonly spellingsByRoad: Map<string, string[][]>;

  constructor(addresses: Address[], roads: NamedLocation[]) {
    for (const address of addresses.toReversed())
      this.addressesByPostalCode.set(address.postalCode, address);
    this.addressesByBlock = groupBy(addresses, ({ block }) => block.toLowerCase());

    const buildings = [
      ...uniqueBy(addresses, ({ building }) => building).flatMap((address) =>
        address.building ? { name: address.building, address } : [],
      ),
      ...addresses.flatMap((address) => address.tenants.map((name) => ({ name, address }))),
    ];
    this.buildingsByKey = new Map(
      buildings.toReversed().map((building) => [normalizeText(building.name), building]),
    );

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
      query.hasBlockLabel ? ['exact', 'partial', 'town'] : ['exact'],
    );
    const postalAddress = this.findByPostalCode(query);
    if (postalAddress && (address || query.words.length === 0)) return toResult(postalAddress);
    if (address) return toResult(address);
    const building = this.buildingsByKey.get(normalizeText(text));
    return building && toResult(building.address, building.name);
  }

  /** Lists the addresses that match a postal code, or a block and the start of its road. */
  searchAddresses(text: string): GeocodeResult[] {
    const query = parseAddressQuery(text);
    const postalAddress = this.findByPostalCode(query);
    const addresses = postalAddress ? [postalAddress] : this.listBlocks(query, ROAD_MATCHES);
    return addresses.map((address) => toResult(address));
  }

  /** Lists the buildings with a run of words that starts with `text`, shortest name first. */
  searchBuildings(text: string): GeocodeResult[] {
    const prefix = normalizeText(text);
    if (prefix.length < MIN_BUILDING_PREFIX_LENGTH) return [];
    const innerPrefix = ` ${prefix}`;
    const results: GeocodeResult[] = [];
    for (const [key, { name, address }] of this.buildingsByKey) {
      if (key.startsWith(prefix) || key.includes(innerPrefix))
        results.push(toResult(address, name));
    }
    return results.sort((left, right) => left.name.length - right.name.length);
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
