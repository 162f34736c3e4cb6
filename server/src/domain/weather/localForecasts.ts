import type { FourDayOutlook } from '../../feeds/dataGovSg/fourDayOutlook.ts';
import type { TwentyFourHourForecast } from '../../feeds/dataGovSg/twentyFourHourForecast.ts';
import type { AreaForecast, TwoHourForecast } from '../../feeds/dataGovSg/twoHourForecast.ts';
import { groupBy } from '../../lib/collections.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import { formatIsoTime, getTimeAtMinute, MINUTES_PER_DAY } from '../../lib/singaporeTime.ts';
import type { BilingualName, Coordinates } from '../../schemas/common.ts';
import type { Forecast } from '../../schemas/weather.ts';
import { toAreaName } from './areaNames.ts';
import { hasRain, toWeatherCondition } from './conditions.ts';
import { findRainTiming } from './rainTiming.ts';
import { findRegion, REGION_NAMES } from './regions.ts';

/** Every point of Singapore is nearer than this to the label of a forecast area. */
const MAX_AREA_DISTANCE_METERS = 12_000;

interface PlaceForecast {
  place: BilingualName;
  text: string;
}

/** Returns the most frequent condition. Rain anywhere outranks dry weather everywhere else. */
function summarizePlaces(
  places: PlaceForecast[],
): Pick<Forecast, 'condition' | 'limitedTo'> | undefined {
  const rainyPlaces = places.filter(({ text }) => hasRain(toWeatherCondition(text)));
  const groups = groupBy(rainyPlaces.length > 0 ? rainyPlaces : places, ({ text }) => text);
  const [largestGroup] = [...groups.values()].sort((left, right) => right.length - left.length);
  if (!largestGroup) return undefined;
  return {
    condition: toWeatherCondition(largestGroup[0].text),
    limitedTo: rainyPlaces.length < places.length ? rainyPlaces.map(({ place }) => place) : [],
  };
}

export function findNearestArea(
  { areas }: TwoHourForecast,
  point: Coordinates,
): AreaForecast | undefined {
  const options = { maxCount: 1, radiusMeters: MAX_AREA_DISTANCE_METERS };
  return new SpatialIndex(areas).listNearest(point, options)[0]?.item;
}

/** Without a `point`, the forecast is for the whole island. */
export function listTwoHourForecasts(feed: TwoHourForecast, point?: Coordinates): Forecast[] {
  const { startIso, endIso, areas } = feed;
  const nearestArea = point && findNearestArea(feed, point);
  const summary = summarizePlaces(
    areas
      .filter((area) => !point || area === nearestArea)
      .map(({ name, text }) => ({ place: toAreaName(name), text })),
  );
  return summary ? [{ horizon: 'twoHour', startIso, endIso, ...summary }] : [];
}

/** Without a `point`, the forecasts are for the whole island. */
export function listTwentyFourHourForecasts(
  { periods, ranges }: TwentyFourHourForecast,
  point?: Coordinates,
): Forecast[] {
  const pointRegion = point && findRegion(point);
  return periods.flatMap(({ startIso, endIso, regions }) => {
    const summary = summarizePlaces(
      regions
        .filter(({ region }) => !point || region === pointRegion)
        .map(({ region, text }) => ({ place: REGION_NAMES[region], text })),
    );
    return summary ? [{ horizon: 'twentyFourHour', startIso, endIso, ranges, ...summary }] : [];
  });
}

export function listFourDayForecasts({ days }: FourDayOutlook): Forecast[] {
  return days.map(({ date, text, summary, ranges }) => ({
    horizon: 'fourDay',
    startIso: formatIsoTime(getTimeAtMinute(date, 0)),
    endIso: formatIsoTime(getTimeAtMinute(date, MINUTES_PER_DAY)),
    condition: toWeatherCondition(text),
    timing: findRainTiming(summary, text),
    limitedTo: [],
    ranges,
  }));
}
