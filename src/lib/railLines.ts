import type { RailLine } from './apiSchema.generated';

const LINE_BY_CODE_PREFIX: Record<string, RailLine> = {
  NS: 'NSL',
  EW: 'EWL',
  CG: 'EWL',
  NE: 'NEL',
  CC: 'CCL',
  CE: 'CCL',
  DT: 'DTL',
  TE: 'TEL',
  BP: 'BPLRT',
  ST: 'SKLRT',
  SE: 'SKLRT',
  SW: 'SKLRT',
  PT: 'PGLRT',
  PE: 'PGLRT',
  PW: 'PGLRT',
};

/** Returns the line of a station code such as "EW4" or "STC". */
export function findLineByStationCode(stationCode: string): RailLine | undefined {
  return LINE_BY_CODE_PREFIX[stationCode.slice(0, 2)];
}
