import { buildBusNetwork } from '../../src/domain/bus/buildBusNetwork.ts';
import { BusArrivalService } from '../../src/domain/bus/busArrivalService.ts';
import { ServiceCalendar } from '../../src/domain/calendar/serviceCalendar.ts';
import { FeedCache } from '../../src/feeds/feedCache.ts';
import { createMemoryFeedStore, createTestClock, silentLogger } from '../testDoubles.ts';

export const HOLIDAY_DATE = '2027-02-08';

/** Converts "05:30" or "24:40" to a minute of the service day. */
function toMinute(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/**
 * Builds a network from patterns such as `{ serviceNo: '14', stopCodes: ['10001', '20001'] }`.
 * Stops lie 1.1 km apart from west to east, in order of first mention, unless `stops` says otherwise.
 */
export function buildTestBusNetwork(patterns, { stops = {}, berths = [] } = {}) {
  const stopCodes = [...new Set(patterns.flatMap((pattern) => pattern.stopCodes))];
  const getKey = ({ serviceNo = '14', direction = 1 }) => ({ service_no: serviceNo, direction });
  return buildBusNetwork({
    stops: stopCodes.map((code, index) => ({
      code,
      name: `Stop ${code}`,
      road_name: `Road ${code}`,
      lat: 1.3,
      lng: 103.8 + index / 100,
      ...stops[code],
    })),
    services: patterns.map((pattern) => ({
      ...getKey(pattern),
      category: pattern.category ?? 'TRUNK',
      loop_name: pattern.loopName ?? null,
      am_peak_headway_minutes: 10,
      am_offpeak_headway_minutes: 10,
      pm_peak_headway_minutes: 10,
      pm_offpeak_headway_minutes: 10,
    })),
    calls: patterns.flatMap((pattern) => {
      const { weekday = ['05:30', '23:30'], saturday = weekday, sunday = weekday } = pattern;
      return pattern.stopCodes.map((stopCode, index) => ({
        ...getKey(pattern),
        stop_sequence: pattern.stopSequences?.[index] ?? index + 1,
        stop_code: stopCode,
        distance_meters: index * 1100,
        weekday_minutes: weekday?.map(toMinute) ?? null,
        saturday_minutes: saturday?.map(toMinute) ?? null,
        sunday_minutes: sunday?.map(toMinute) ?? null,
      }));
    }),
    shapes: [],
    berths,
  });
}

/** Builds one `NextBus` object of the DataMall arrival feed. */
export function buildArrivalSlot(overrides = {}) {
  return {
    OriginCode: '10001',
    DestinationCode: '30001',
    EstimatedArrival: '2027-01-08T12:05:30+08:00',
    Monitored: 1,
    Latitude: '1.31',
    Longitude: '103.81',
    VisitNumber: '1',
    Load: 'SEA',
    Feature: 'WAB',
    Type: 'DD',
    ...overrides,
  };
}

/** Builds an answer context whose arrival feed returns `feedServices`, with no I/O. */
export function buildBusContext({ patterns, feedServices = [], time, lang = 'en', ...options }) {
  const clock = createTestClock(time);
  const calendar = new ServiceCalendar([{ date: HOLIDAY_DATE, name: 'Holiday' }]);
  const busNetwork = buildTestBusNetwork(patterns, options);
  const feeds = {
    cache: new FeedCache(createMemoryFeedStore(), clock, silentLogger),
    dataMall: { fetchBody: async () => ({ Services: feedServices }) },
  };
  const busArrivals = new BusArrivalService(busNetwork, calendar, feeds, clock);
  return { services: { calendar, busNetwork, busArrivals }, lang, now: clock.now(), clock, feeds };
}
