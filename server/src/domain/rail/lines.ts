import { railLineSchema, type RailLine } from '../../schemas/common.ts';

interface LineDetails {
  name: string;
  nameZh: string;
  /** The color on LTA's system map. */
  color: string;
  /** The letters of the line's station codes. */
  codePrefixes: string[];
}

const LRT_COLOR = '#748477';

export const LINE_IDS: readonly RailLine[] = railLineSchema.options;

export const LINES: Record<RailLine, LineDetails> = {
  NSL: { name: 'North-South Line', nameZh: '南北线', color: '#D42E12', codePrefixes: ['NS'] },
  EWL: { name: 'East-West Line', nameZh: '东西线', color: '#009645', codePrefixes: ['EW', 'CG'] },
  NEL: { name: 'North East Line', nameZh: '东北线', color: '#9900AA', codePrefixes: ['NE'] },
  CCL: { name: 'Circle Line', nameZh: '环线', color: '#FA9E0D', codePrefixes: ['CC'] },
  DTL: { name: 'Downtown Line', nameZh: '滨海市区线', color: '#005EC4', codePrefixes: ['DT'] },
  TEL: {
    name: 'Thomson-East Coast Line',
    nameZh: '汤申-东海岸线',
    color: '#9D5B25',
    codePrefixes: ['TE'],
  },
  BPLRT: {
    name: 'Bukit Panjang LRT',
    nameZh: '武吉班让轻轨',
    color: LRT_COLOR,
    codePrefixes: ['BP'],
  },
  SKLRT: {
    name: 'Sengkang LRT',
    nameZh: '盛港轻轨',
    color: LRT_COLOR,
    codePrefixes: ['STC', 'SE', 'SW'],
  },
  PGLRT: {
    name: 'Punggol LRT',
    nameZh: '榜鹅轻轨',
    color: LRT_COLOR,
    codePrefixes: ['PTC', 'PE', 'PW'],
  },
};

export function getLineOfCode(code: string): RailLine {
  const line = LINE_IDS.find((id) =>
    LINES[id].codePrefixes.some((prefix) => code.startsWith(prefix)),
  );
  if (!line) throw new RangeError(`No line has the station code=${code}`);
  return line;
}
