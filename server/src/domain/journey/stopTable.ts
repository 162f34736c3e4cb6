import type { StopIndex } from '../../planner/types.ts';
import type { BusStop } from '../bus/types.ts';
import { findStation, STATIONS } from '../rail/stations.ts';

/** Numbers the planner's stops: every bus stop, and one platform for each code of each station. */
export class StopTable {
  private readonly indexesByCode: Map<string, StopIndex>;

  constructor(readonly busStops: readonly BusStop[]) {
    const codes = [...busStops.map(({ code }) => code), ...STATIONS.flatMap(({ codes }) => codes)];
    this.indexesByCode = new Map(codes.map((code, index) => [code, index]));
  }

  get stopCount(): number {
    return this.indexesByCode.size;
  }

  getIndex(code: string): StopIndex {
    const index = this.indexesByCode.get(code);
    if (index === undefined) throw new RangeError(`No bus stop or station has code=${code}`);
    return index;
  }

  /** Lists the bus stop that has `code`, or all the platforms of the station that has it. */
  listIndexes(code: string): StopIndex[] {
    return (findStation(code)?.codes ?? [code]).map((stopCode) => this.getIndex(stopCode));
  }
}
