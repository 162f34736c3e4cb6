import type {
  DirectionTimes,
  LineStatus,
  StationDetail,
  StationExit,
  StationTimes,
  TrainStatus,
} from '../../src/lib/apiSchema.generated';
import type { CardOf } from '../../src/lib/chatCard';
import { getIsoTime } from '../time';

const BISHAN = { code: 'NS17', name: 'Bishan', nameZh: '碧山' };
const JURONG_EAST = { code: 'NS1', name: 'Jurong East', nameZh: '裕廊东' };
export const KRANJI = { code: 'NS7', name: 'Kranji', nameZh: '克兰芝' };

export function buildLineStatus(overrides: Partial<LineStatus> = {}): LineStatus {
  return {
    line: 'CCL',
    status: 'normal',
    affectedStations: [],
    towards: null,
    delayMin: null,
    message: null,
    hasFreeBus: false,
    hasFreeShuttle: false,
    notices: [],
    opensAtIso: null,
    ...overrides,
  };
}

export function buildDisruption(): LineStatus {
  return buildLineStatus({
    status: 'disrupted',
    affectedStations: [
      { code: 'CC11', name: 'Tai Seng', nameZh: '大成' },
      { code: 'CC12', name: 'Bartley', nameZh: '巴特礼' },
      { code: 'CC13', name: 'Serangoon', nameZh: '实龙岗' },
    ],
    message: 'No train services because of a power fault.',
    hasFreeBus: true,
  });
}

export function buildTrainStatusCard(overrides: Partial<TrainStatus> = {}): CardOf<'trainStatus'> {
  return {
    type: 'trainStatus',
    payload: { feedStatus: 'live', lines: [buildLineStatus()], otherLines: [], ...overrides },
    sourceTime: getIsoTime(),
    isEstimate: false,
  };
}

export function buildDirection(overrides: Partial<DirectionTimes> = {}): DirectionTimes {
  return {
    line: 'NSL',
    code: BISHAN.code,
    heading: { kind: 'towards', terminus: JURONG_EAST, via: null },
    isAsked: true,
    firstTrain: '0608',
    lastTrain: '2350',
    hasLastTrainLeft: false,
    laterTrains: [],
    ...overrides,
  };
}

export function buildStationTimes(overrides: Partial<StationTimes> = {}): StationTimes {
  return {
    dayType: 'weekday',
    isExpired: false,
    weekday: [buildDirection()],
    saturday: [],
    sunday: [],
    ...overrides,
  };
}

export function buildExit(overrides: Partial<StationExit> = {}): StationExit {
  return {
    name: 'A',
    coordinates: null,
    hasLift: null,
    isStepFree: null,
    landmarks: [],
    ...overrides,
  };
}

export function buildStationCard(overrides: Partial<StationDetail> = {}): CardOf<'station'> {
  return {
    type: 'station',
    payload: {
      ...BISHAN,
      lat: 1.3509,
      lng: 103.8482,
      topic: 'lastTrain',
      platforms: [
        { line: 'NSL', code: 'NS17', level: 'high', timeIso: getIsoTime(-20), isForecast: false },
        { line: 'CCL', code: 'CC15', level: 'unknown', timeIso: null, isForecast: false },
      ],
      incidents: [],
      times: buildStationTimes(),
      exits: [],
      exitSuggestion: null,
      liftFeedStatus: 'live',
      liftOutages: [],
      ...overrides,
    },
    sourceTime: getIsoTime(),
    isEstimate: true,
  };
}
