import type {
  AskRequest,
  AskResponse,
  BusArrival,
  BusEstimate,
  PickerOption,
  StopService,
} from '../../src/lib/apiSchema.generated';

const EXIT_A = {
  stopCode: '81181',
  stopName: 'Dakota Stn Exit A/Blk 99',
  destinationName: 'Bedok Int',
};
const EXIT_B = {
  stopCode: '81189',
  stopName: 'Dakota Stn Exit B/Blk 60',
  destinationName: 'Boon Lay Int',
};
const ROAD_NAME = 'Old Airport Rd';
const SERVICE_NO = '30';
const HOURS = { firstBus: '0530', lastBus: '2345' };

const BUSES = [
  { etaMinutes: 3.5, load: 'SEA', deck: 'DD', isLive: true, lat: 1.3068, lng: 103.8826 },
  { etaMinutes: 11.5, load: 'SDA', deck: 'SD', isLive: true, lat: 1.3005, lng: 103.8671 },
  { etaMinutes: 19.5, load: 'LSD', deck: 'BD', isLive: false },
] as const;

const REPLIES = {
  en: { picker: 'Which stop are you at?', arrival: 'Bus 30 is about 3 min away.' },
  zh: { picker: '你在哪一个车站？', arrival: '30 号巴士大约 3 分钟后到站。' },
};

export function buildBusArrival(stopCode: string | null): BusArrival {
  const [stop, oppositeStop] = stopCode === EXIT_A.stopCode ? [EXIT_A, EXIT_B] : [EXIT_B, EXIT_A];
  const heading = { destinationName: stop.destinationName, visitNumber: 1 };
  const service: StopService = {
    serviceNo: SERVICE_NO,
    status: 'operating',
    berth: null,
    nextFirstBusIso: null,
    endsHere: false,
    headings: [{ ...heading, ...HOURS }],
    ...HOURS,
  };
  const next = BUSES.map(({ etaMinutes, ...bus }): BusEstimate => ({
    serviceNo: SERVICE_NO,
    etaIso: new Date(Date.now() + etaMinutes * 60_000).toISOString(),
    wheelchair: true,
    ...heading,
    ...bus,
  }));

  return {
    stopCode: stop.stopCode,
    stopName: stop.stopName,
    roadName: ROAD_NAME,
    lat: 1.3085,
    lng: 103.8889,
    oppositeStop: { stopCode: oppositeStop.stopCode, stopName: oppositeStop.stopName },
    feedStatus: 'live',
    services: [service],
    next,
  };
}

function buildPickerOption({ stopCode, stopName }: typeof EXIT_A): PickerOption {
  return {
    label: stopName,
    detail: `${stopCode} · ${ROAD_NAME}`,
    query: { intent: 'busArrival', serviceNo: SERVICE_NO, stopCode },
  };
}

/** Answers any typed question with the stop picker, and a selected stop with its arrival card. */
export function buildAskResponse({ lang, selectedQuery }: AskRequest): AskResponse {
  if (!selectedQuery?.stopCode) {
    const options = [EXIT_A, EXIT_B].map(buildPickerOption);
    return {
      text: REPLIES[lang].picker,
      lang,
      cards: [],
      query: buildPickerOption(EXIT_A).query,
      clarification: { kind: 'picker', options },
    };
  }

  const payload = { ...buildBusArrival(selectedQuery.stopCode), serviceNo: SERVICE_NO };
  const sourceTime = new Date().toISOString();
  return {
    text: REPLIES[lang].arrival,
    lang,
    cards: [{ type: 'busArrival', payload, sourceTime, isEstimate: true }],
    query: selectedQuery,
  };
}
