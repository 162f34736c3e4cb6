import { z } from 'zod';
import type { BusBerthRow } from '../../domain/bus/busTables.ts';
import { uniqueBy } from '../../lib/collections.ts';
import { serviceNoSchema } from '../../schemas/common.ts';
import { createCodeCellSchema } from '../files/csvCells.ts';
import { readOptionalCsvRows } from '../files/csvFile.ts';
import type { OsmRelation, OsmSource, OsmTags } from '../osm/osmSource.ts';

const rowSchema = z.object({
  stop_code: createCodeCellSchema(5),
  service_no: serviceNoSchema.toUpperCase(),
  berth: z.string().min(1, 'expected a berth').toUpperCase(),
});

/** A route's berth is the `local_ref` of its first stop or platform. */
function listRouteBerths(route: OsmRelation, platformTags: Map<string, OsmTags>): BusBerthRow[] {
  const member = route.members.find(({ role }) => /^(stop|platform)/.test(role));
  const tags = member && platformTags.get(`${member.type}/${member.ref}`);
  const stopCode = tags?.asset_ref ?? tags?.ref;
  const serviceNo = route.tags?.ref;
  // A range such as "A1~A14" identifies no berth.
  if (!stopCode || !serviceNo || !tags?.local_ref || tags.local_ref.includes('~')) return [];
  return tags.local_ref.split(';').map((berth) => ({
    stop_code: stopCode,
    service_no: serviceNo.toUpperCase(),
    berth: berth.trim().toUpperCase(),
  }));
}

async function readOsmBerths(readOsmElements: OsmSource): Promise<BusBerthRow[]> {
  const platformTags = new Map<string, OsmTags>();
  const berths: BusBerthRow[] = [];
  await readOsmElements((element) => {
    if (element.tags?.local_ref) platformTags.set(`${element.type}/${element.id}`, element.tags);
    if (element.type === 'relation' && element.tags?.route === 'bus') {
      berths.push(...listRouteBerths(element, platformTags));
    }
  });
  return berths;
}

/** Returns the berths mapped in OpenStreetMap together with those of the operator's file. */
export async function readBusBerths(
  dataDirectory: string,
  readOsmElements: OsmSource,
): Promise<BusBerthRow[]> {
  const fileBerths = await readOptionalCsvRows(dataDirectory, 'bus-berths.csv', rowSchema);
  const osmBerths = await readOsmBerths(readOsmElements);
  return uniqueBy(
    [...fileBerths, ...osmBerths],
    ({ stop_code, service_no, berth }) => `${stop_code}/${service_no}/${berth}`,
  );
}
