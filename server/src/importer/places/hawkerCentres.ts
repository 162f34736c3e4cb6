import { z } from 'zod';
import { joinAddressParts } from '../../domain/places/formatAddress.ts';
import type { Place } from '../../domain/places/types.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import { readGeoJsonFeatures } from '../files/geoJsonFile.ts';
import { mergeDuplicate } from './mergePlaces.ts';
import { isGenericName } from './names.ts';

const HAWKER_CENTRE_PROMINENCE = 0.55;
const SAME_CENTRE_RADIUS_METERS = 70;

/** NEA names a centre in a housing estate by its address, with any proper name in parentheses. */
const BLOCK_NAME = /^[^()]+ Blk [^()]+$/;
const NAME_SEPARATOR = /[()]|\/(?=[A-Z][a-z])/;

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()], z.number()) }),
  properties: z.object({
    NAME: z.string().min(1),
    STATUS: z.string(),
    ADDRESSBLOCKHOUSENUMBER: z.string().nullish(),
    ADDRESSSTREETNAME: z.string().nullish(),
    ADDRESSPOSTALCODE: z.string().nullish(),
  }),
});

function toPlace({ geometry, properties }: z.infer<typeof featureSchema>): Place {
  const [lng, lat] = geometry.coordinates;
  const names = properties.NAME.split(NAME_SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => !isGenericName(name));
  const name = names.find((candidate) => !BLOCK_NAME.test(candidate)) ?? properties.NAME;
  const street = [properties.ADDRESSBLOCKHOUSENUMBER, properties.ADDRESSSTREETNAME].join(' ');
  return {
    name,
    altNames: names.filter((altName) => altName !== name),
    kind: 'hawker',
    category: 'hawker',
    keywords: [],
    address: joinAddressParts([street.trim()], properties.ADDRESSPOSTALCODE?.padStart(6, '0')),
    lat,
    lng,
    prominence: HAWKER_CENTRE_PROMINENCE,
  };
}

export async function readHawkerCentres(dataDirectory: string): Promise<Place[]> {
  const features = await readGeoJsonFeatures(
    dataDirectory,
    'hawker-centres.geojson',
    featureSchema,
  );
  return features
    .filter(({ properties }) => properties.STATUS !== 'Under Construction')
    .map(toPlace);
}

function replaceBlockName(centre: Place, mappedName: string | undefined): Place {
  if (!BLOCK_NAME.test(centre.name)) return centre;
  return { ...centre, name: mappedName ?? `${centre.name} Hawker Centre` };
}

/**
 * Returns `osmPlaces` with NEA's `centres` in place of their mapped copies. The two sources name
 * a centre differently, so they are matched by position.
 */
export function mergeHawkerCentres(centres: Place[], osmPlaces: Place[]): Place[] {
  const centreIndex = new SpatialIndex(centres);
  const copiesByCentre = new Map(centres.map((centre): [Place, Place[]] => [centre, []]));
  const otherPlaces: Place[] = [];
  for (const place of osmPlaces) {
    const [nearest] =
      place.category === 'hawker'
        ? centreIndex.listNearest(place, { maxCount: 1, radiusMeters: SAME_CENTRE_RADIUS_METERS })
        : [];
    if (!nearest) otherPlaces.push(place);
    else if (place.kind) copiesByCentre.get(nearest.item)?.push(place);
  }
  const mergedCentres = Array.from(copiesByCentre, ([centre, copies]) =>
    copies.reduce(mergeDuplicate, replaceBlockName(centre, copies[0]?.name)),
  );
  return [...mergedCentres, ...otherPlaces];
}
