import type {
  AirIndex,
  BikeSite,
  CheckpointConditions,
  Forecast,
  NearbyTaxiStand,
} from '../../src/lib/apiSchema.generated';
import type { CardOf } from '../../src/lib/chatCard';
import { getIsoTime } from '../time';

type InfoCardType = 'weather' | 'air' | 'checkpoint' | 'taxi' | 'bike';
type PayloadOverrides<Type extends InfoCardType> = Partial<CardOf<Type>['payload']>;

export const BEDOK = { name: 'Bedok', nameZh: '勿洛', lat: 1.324, lng: 103.93 };

function buildCardFields() {
  return { sourceTime: getIsoTime(), isEstimate: true };
}

export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    horizon: 'twoHour',
    startIso: '2027-01-08T08:00:00+08:00',
    endIso: '2027-01-08T10:00:00+08:00',
    condition: { name: 'Showers', nameZh: '阵雨', symbol: 'rain' },
    limitedTo: [],
    ...overrides,
  };
}

export function buildWeatherCard(overrides: PayloadOverrides<'weather'> = {}): CardOf<'weather'> {
  const selected = buildForecast();
  return {
    type: 'weather',
    payload: { feedStatus: 'live', near: BEDOK, selected, forecasts: [selected], ...overrides },
    ...buildCardFields(),
  };
}

export function buildAirCard(): CardOf<'air'> {
  const selected = { region: 'west', value: 120, band: 'unhealthy' } as const;
  const primary: AirIndex = {
    measure: 'psi',
    measuredIso: getIsoTime(),
    selected,
    readings: [selected],
    bands: [
      { name: 'good', minValue: 0 },
      { name: 'unhealthy', minValue: 101 },
    ],
  };
  return {
    type: 'air',
    payload: { feedStatus: 'live', primary, advice: 'reduceExertion' },
    ...buildCardFields(),
  };
}

export function buildCheckpoint(
  overrides: Partial<CheckpointConditions> = {},
): CheckpointConditions {
  return {
    id: 'woodlands',
    expressway: 'BKE',
    traffic: 'jammed',
    cameraIds: ['2701'],
    incidents: [],
    ...overrides,
  };
}

export function buildCheckpointCard(checkpoints = [buildCheckpoint()]): CardOf<'checkpoint'> {
  return { type: 'checkpoint', payload: { feedStatus: 'live', checkpoints }, ...buildCardFields() };
}

export function buildTaxiCard(overrides: PayloadOverrides<'taxi'> = {}): CardOf<'taxi'> {
  const stand: NearbyTaxiStand = {
    code: 'S16',
    name: 'Bedok Mall',
    roadName: 'New Upp Changi Rd',
    kind: 'stand',
    isBarrierFree: true,
    lat: 1.3245,
    lng: 103.9305,
    distanceM: 80,
  };
  return {
    type: 'taxi',
    payload: {
      feedStatus: 'live',
      near: BEDOK,
      stands: [stand],
      vacantTaxiCount: 12,
      vacantTaxiRadiusM: 1000,
      ...overrides,
    },
    ...buildCardFields(),
  };
}

export function buildBikeCard(): CardOf<'bike'> {
  const site: BikeSite = {
    name: 'Bedok MRT Exit A',
    lat: 1.3238,
    lng: 103.9295,
    distanceM: 60,
    lotCount: 30,
    shelteredLotCount: 10,
    hasRacks: true,
  };
  return {
    type: 'bike',
    payload: { feedStatus: 'live', near: BEDOK, sites: [site] },
    ...buildCardFields(),
  };
}
