import type {
  AskResponse,
  BusEstimate,
  BusLeg,
  ParsedQuery,
  Route,
  RouteLeg,
  RouteOption,
  TrainLeg,
} from '../../src/lib/apiSchema.generated';
import { getIsoTime } from '../time';
import { buildAnswer } from './chat';

function buildSpan(
  from: string,
  to: string,
  startMinute: number,
  endMinute: number,
): Omit<RouteLeg, 'mode'> {
  return {
    from,
    to,
    departureIso: getIsoTime(startMinute),
    arrivalIso: getIsoTime(endMinute),
    minutes: endMinute - startMinute,
    polyline: 'ql~FwfayRkCgw@',
  };
}

export function buildNextBus(serviceNo: string, minutesFromNow: number): BusEstimate {
  return {
    serviceNo,
    destinationName: 'Bedok Int',
    visitNumber: 1,
    etaIso: getIsoTime(minutesFromNow + 0.5),
    isLive: true,
    load: 'SEA',
    deck: 'DD',
    wheelchair: true,
  };
}

function buildOption(totalMin: number, fields: Partial<RouteOption>): RouteOption {
  return {
    totalMin,
    firstWaitMin: 2,
    departureIso: getIsoTime(),
    arrivalIso: getIsoTime(totalMin + 2),
    fareCents: 172,
    isFareEstimate: false,
    prePeakDiscountCents: 0,
    walkM: 450,
    transfers: 0,
    tags: [],
    legs: [],
    ...fields,
  };
}

export function buildTrainOption(overrides: Partial<RouteOption> = {}): RouteOption {
  const train: TrainLeg = {
    mode: 'mrt',
    line: 'EWL',
    ...buildSpan('Paya Lebar', 'Bedok', 6, 14),
    fromZh: '巴耶利峇',
    fromCode: 'EW8',
    toCode: 'EW5',
    stops: 3,
    intermediateStops: [{ name: 'Eunos' }, { name: 'Kembangan' }],
    transferWaitMin: 0,
    heading: {
      kind: 'towards',
      terminus: { code: 'EW1', name: 'Pasir Ris', nameZh: '巴西立' },
      via: null,
    },
  };
  return buildOption(14, {
    tags: ['fastest'],
    legs: [
      {
        mode: 'walk',
        ...buildSpan('City Plaza', 'Paya Lebar', 0, 4),
        distanceM: 300,
        exitName: 'A',
      },
      train,
      { mode: 'walk', ...buildSpan('Bedok', 'Bedok Mall', 14, 16), distanceM: 150, exitName: 'C' },
    ],
    ...overrides,
  });
}

export function buildBusOption(legOverrides: Partial<BusLeg> = {}): RouteOption {
  const bus: BusLeg = {
    mode: 'bus',
    line: '30',
    ...buildSpan('Blk 60', 'Bedok Int', 5, 27),
    fromCode: '81189',
    toCode: '84009',
    stops: 1,
    intermediateStops: [],
    transferWaitMin: 0,
    services: [
      { serviceNo: '7', destinationName: 'Bedok Int' },
      { serviceNo: '30', destinationName: 'Bedok Int', berth: 'B3' },
    ],
    headwayMin: 6,
    ...legOverrides,
  };
  return buildOption(25, {
    walkM: 200,
    tags: ['leastWalking'],
    legs: [{ mode: 'walk', ...buildSpan('City Plaza', 'Blk 60', 0, 3), distanceM: 200 }, bus],
  });
}

export function buildRouteAnswer(
  overrides: Partial<Route> = {},
  query: ParsedQuery = { intent: 'route' },
): AskResponse {
  const payload: Route = {
    from: { name: 'City Plaza', lat: 1.315, lng: 103.893 },
    to: { name: 'Bedok Mall', nameZh: '勿洛广场', lat: 1.325, lng: 103.929 },
    options: [buildTrainOption(), buildBusOption()],
    timing: 'now',
    ...overrides,
  };
  return buildAnswer({
    cards: [{ type: 'route', payload, sourceTime: getIsoTime(), isEstimate: true }],
    query,
  });
}
