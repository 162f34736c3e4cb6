import type { Coordinates } from '../../schemas/common.ts';
import type { OsmNode } from './osmSource.ts';

/**
 * The positions of an extract's nodes, by id. An extract has about two million, which parallel
 * arrays hold without the garbage collection that a `Map` of objects causes.
 */
export class NodePositions {
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

  addNode({ id, lat, lon }: OsmNode): void {
    const previousId = this.ids.at(-1) ?? -Infinity;
    if (id < previousId) {
      throw new RangeError(`expected nodes sorted by id, found id=${id} after id=${previousId}`);
    }
    this.ids.push(id);
    this.lats.push(lat);
    this.lngs.push(lon);
  }

  findPosition(id: number): Coordinates | undefined {
    const index = findSortedIndex(this.ids, id);
    const lat = this.lats[index];
    const lng = this.lngs[index];
    return lat === undefined || lng === undefined ? undefined : { lat, lng };
  }
}

/** `indexOf` by binary search. */
function findSortedIndex(sortedValues: number[], value: number): number {
  let start = 0;
  let end = sortedValues.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if ((sortedValues[middle] ?? Infinity) < value) start = middle + 1;
    else end = middle;
  }
  return sortedValues[start] === value ? start : -1;
}
