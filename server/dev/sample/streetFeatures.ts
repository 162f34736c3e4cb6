import { SHUTTLE_STOPS } from '../../src/domain/campus/shuttleTable.ts';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import type { OsmTags } from '../../src/importer/osm/osmSource.ts';
import { SpatialIndex } from '../../src/lib/geo.ts';
import type { Coordinates } from '../../src/schemas/common.ts';
import { SAMPLE_SITES } from './busSites.ts';
import type { LngLat } from './coastline.ts';
import type { OsmFeature } from './featureOsmSource.ts';
import { MAIN_ROADS } from './mainRoads.ts';
import { getCell, StreetGrid, type GridLine } from './streetGrid.ts';

const MAX_FOOTWAY_METERS = 300;
const MAX_FOOTWAYS_PER_SITE = 3;

const BUS_SITES = Object.values(SAMPLE_SITES);
const SITES: Coordinates[] = [...BUS_SITES, ...STATIONS, ...SHUTTLE_STOPS];

function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

function toLineFeature(tags: OsmTags, coordinates: LngLat[]): OsmFeature {
  return { type: 'Feature', properties: tags, geometry: { type: 'LineString', coordinates } };
}

/** Grid streets are invented, so they have no names. */
function toGridStreet({ index, positions }: GridLine): OsmFeature {
  if (index % 8 === 0) return toLineFeature({ highway: 'primary' }, positions);
  if (index % 4 === 0) return toLineFeature({ highway: 'secondary' }, positions);
  return toLineFeature({ highway: 'residential' }, positions);
}

function listMainRoads(grid: StreetGrid): OsmFeature[] {
  return MAIN_ROADS.map(({ tags, positions }) => {
    const junctions = positions.map((position) => grid.findJunction(getCell(position)) ?? position);
    return toLineFeature(tags, junctions);
  });
}

/** Each bus stop's road runs through it, between the junctions to its west and east. */
function listBusStopRoads(grid: StreetGrid): OsmFeature[] {
  return BUS_SITES.flatMap((site) => {
    const { column, row } = getCell(toLngLat(site));
    const west = grid.findJunction({ column: column - 1, row });
    const east = grid.findJunction({ column: column + 1, row });
    if (!west || !east) return [];
    return toLineFeature({ highway: 'tertiary', name: site.roadName }, [
      west,
      toLngLat(site),
      east,
    ]);
  });
}

function listFootways(): OsmFeature[] {
  const siteIndex = new SpatialIndex(SITES);
  return SITES.flatMap((site) =>
    siteIndex
      .listNearest(site, {
        radiusMeters: MAX_FOOTWAY_METERS,
        maxCount: MAX_FOOTWAYS_PER_SITE,
        // The western site of a pair draws their footway, so that there is only one.
        filter: ({ lng }) => lng > site.lng,
      })
      .map(({ item }) => toLineFeature({ highway: 'footway' }, [toLngLat(site), toLngLat(item)])),
  );
}

/** Lists a street network that connects every station, sample bus stop and shuttle stop. */
export function listStreetFeatures(): OsmFeature[] {
  const grid = new StreetGrid(SITES.map(toLngLat));
  return [
    ...grid.listLines().map(toGridStreet),
    ...listMainRoads(grid),
    ...listBusStopRoads(grid),
    ...listFootways(),
  ];
}
