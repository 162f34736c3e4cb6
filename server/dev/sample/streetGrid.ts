import { SERVICE_AREA } from '../../src/lib/geo.ts';
import { CENTRAL_CATCHMENT, MAIN_ISLAND, SENTOSA, type LngLat } from './coastline.ts';

/** About 440 m, so every point on land is a short walk from a street. */
const SPACING_DEGREES = 0.004;

export interface Cell {
  column: number;
  row: number;
}

export interface GridLine {
  /** The column or row number. */
  index: number;
  positions: LngLat[];
}

export function getCell([lng, lat]: LngLat): Cell {
  return { column: Math.round(lng / SPACING_DEGREES), row: Math.round(lat / SPACING_DEGREES) };
}

function getCellKey({ column, row }: Cell): string {
  return `${column}/${row}`;
}

/** Counts the crossings of a ray to the east: an odd count is inside. */
function isInsideRing([lng, lat]: LngLat, ring: LngLat[]): boolean {
  const crossings = ring.filter(([fromLng, fromLat], index) => {
    const [toLng, toLat] = ring[index + 1] ?? [fromLng, fromLat];
    if (fromLat > lat === toLat > lat) return false;
    return lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
  });
  return crossings.length % 2 === 1;
}

function isBuiltUp(position: LngLat): boolean {
  if (isInsideRing(position, CENTRAL_CATCHMENT)) return false;
  return isInsideRing(position, MAIN_ISLAND) || isInsideRing(position, SENTOSA);
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** A grid of junctions over the built-up land. The first site in a cell becomes its junction. */
export class StreetGrid {
  private readonly sitesByCellKey: Map<string, LngLat>;

  constructor(sites: LngLat[]) {
    this.sitesByCellKey = new Map(
      sites.toReversed().map((site) => [getCellKey(getCell(site)), site]),
    );
  }

  findJunction(cell: Cell): LngLat | undefined {
    const center: LngLat = [cell.column * SPACING_DEGREES, cell.row * SPACING_DEGREES];
    return this.sitesByCellKey.get(getCellKey(cell)) ?? (isBuiltUp(center) ? center : undefined);
  }

  /** Lists each unbroken stretch of each row and column. */
  listLines(): GridLine[] {
    const southWest = getCell([SERVICE_AREA.west, SERVICE_AREA.south]);
    const northEast = getCell([SERVICE_AREA.east, SERVICE_AREA.north]);
    const columns = listIntegers(southWest.column, northEast.column);
    const rows = listIntegers(southWest.row, northEast.row);
    const rowLines = rows.flatMap((row) => {
      const cells = columns.map((column) => ({ column, row }));
      return this.listStretches(row, cells);
    });
    const columnLines = columns.flatMap((column) => {
      const cells = rows.map((row) => ({ column, row }));
      return this.listStretches(column, cells);
    });
    return [...rowLines, ...columnLines];
  }

  private listStretches(index: number, cells: Cell[]): GridLine[] {
    const stretches: GridLine[] = [{ index, positions: [] }];
    for (const cell of cells) {
      const junction = this.findJunction(cell);
      if (junction) stretches.at(-1)?.positions.push(junction);
      else stretches.push({ index, positions: [] });
    }
    return stretches.filter(({ positions }) => positions.length > 1);
  }
}
