import { uniqueBy } from '../../lib/collections.ts';
import { isMistypedName } from '../../nlu/gazetteer/nameSearch.ts';
import { tokenize } from '../../nlu/text/normalize.ts';
import { buildKey, buildTypedKey } from '../../nlu/text/token.ts';
import type { GeocodeResult } from '../../schemas/places.ts';
import { toGeocodeResult } from './formatAddress.ts';
import type { Address } from './types.ts';

const MIN_PREFIX_LENGTH = 3;

interface NameKeys {
  key: string;
  typedKey: string;
  /** Each word follows a space, so that `includes` matches at the start of a word. */
  spacedWords: string;
}

interface Building extends NameKeys {
  name: string;
  address: Address;
}

function getNameKeys(name: string): NameKeys {
  const tokens = tokenize(name);
  return {
    key: buildKey(tokens),
    typedKey: buildTypedKey(tokens),
    spacedWords: tokens.map(({ text }) => ` ${text}`).join(''),
  };
}

/**
 * The names of buildings and tenants in the address register. The gazetteer leaves them out,
 * because many are ordinary phrases that a question can contain.
 */
export class BuildingIndex {
  private readonly buildingsByKey: Map<string, Building>;

  constructor(addresses: Address[]) {
    const namedAddresses = [
      ...addresses.flatMap((address) =>
        address.building ? { name: address.building, address } : [],
      ),
      ...addresses.flatMap((address) => address.tenants.map((name) => ({ name, address }))),
    ];
    const buildings = uniqueBy(namedAddresses, ({ name }) => name).map(({ name, address }) => ({
      name,
      address,
      ...getNameKeys(name),
    }));
    this.buildingsByKey = new Map(
      uniqueBy(buildings, ({ key }) => key).map((building) => [building.key, building]),
    );
  }

  /** Returns the building that the whole of `text` names. */
  find(text: string): GeocodeResult | undefined {
    const building = this.buildingsByKey.get(buildKey(tokenize(text)));
    return building && toGeocodeResult(building.address, building.name);
  }

  /** Lists the names that complete `text` or, failing that, differ by a typo, shortest first. */
  search(text: string): GeocodeResult[] {
    const query = getNameKeys(text);
    if (query.key.length < MIN_PREFIX_LENGTH) return [];
    const buildings = [...this.buildingsByKey.values()];
    const completions = buildings.filter(({ spacedWords }) =>
      spacedWords.includes(query.spacedWords),
    );
    const matches =
      completions.length > 0
        ? completions
        : buildings.filter((building) => isMistypedName(query, building));
    return matches
      .sort((left, right) => left.name.length - right.name.length)
      .map(({ address, name }) => toGeocodeResult(address, name));
  }
}
