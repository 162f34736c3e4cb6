import { FOUR_DAY_OUTLOOK_FEED } from '../../feeds/dataGovSg/fourDayOutlook.ts';
import { readRealTimeFeed } from '../../feeds/dataGovSg/realTimeFeed.ts';
import { TWENTY_FOUR_HOUR_FORECAST_FEED } from '../../feeds/dataGovSg/twentyFourHourForecast.ts';
import { TWO_HOUR_FORECAST_FEED } from '../../feeds/dataGovSg/twoHourForecast.ts';
import type { FeedResult } from '../../feeds/feedCache.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import type { Clock } from '../../lib/clock.ts';
import type {
  BilingualName,
  Coordinates,
  FeedStatus,
  NamedLocation,
} from '../../schemas/common.ts';
import type { Forecast, WeatherCard, WeatherCondition } from '../../schemas/weather.ts';
import { toAreaName } from './areaNames.ts';
import { hasRain, toWeatherCondition } from './conditions.ts';
import {
  findNearestArea,
  listFourDayForecasts,
  listTwentyFourHourForecasts,
  listTwoHourForecasts,
} from './localForecasts.ts';
import { coversTime, selectForecast, type ForecastTarget } from './selectForecast.ts';

interface RainForecast {
  area: BilingualName;
  condition: WeatherCondition;
  endIso: string;
}

/** The forecasts of one feed. */
interface Bulletin {
  feedStatus: FeedStatus;
  issuedIso: string;
  forecasts: Forecast[];
}

function toBulletin<Value extends { issuedIso: string }>(
  { status, value }: FeedResult<Value>,
  listForecasts: (value: Value) => Forecast[],
): Bulletin | undefined {
  return (
    value && { feedStatus: status, issuedIso: value.issuedIso, forecasts: listForecasts(value) }
  );
}

export class WeatherService {
  constructor(
    private readonly feeds: Feeds,
    private readonly clock: Clock,
  ) {}

  /** Returns `undefined` when the 2-hour forecast is dry, unavailable or does not cover `time`. */
  async findRain(point: Coordinates, time: Date): Promise<RainForecast | undefined> {
    const { value: forecast } = await readRealTimeFeed(this.feeds, TWO_HOUR_FORECAST_FEED);
    if (!forecast || !coversTime(forecast, time)) return undefined;
    const area = findNearestArea(forecast, point);
    if (!area) return undefined;
    const condition = toWeatherCondition(area.text);
    if (!hasRain(condition)) return undefined;
    return { area: toAreaName(area.name), condition, endIso: forecast.endIso };
  }

  /** Returns `undefined` when no available forecast covers `target`. */
  async findCard(target: ForecastTarget, near?: NamedLocation): Promise<WeatherCard | undefined> {
    const [twoHour, twentyFourHour, fourDay] = await Promise.all([
      readRealTimeFeed(this.feeds, TWO_HOUR_FORECAST_FEED),
      readRealTimeFeed(this.feeds, TWENTY_FOUR_HOUR_FORECAST_FEED),
      readRealTimeFeed(this.feeds, FOUR_DAY_OUTLOOK_FEED),
    ]);
    const bulletins = [
      toBulletin(twoHour, (value) => listTwoHourForecasts(value, near)),
      toBulletin(twentyFourHour, (value) => listTwentyFourHourForecasts(value, near)),
      toBulletin(fourDay, listFourDayForecasts),
    ].filter((bulletin) => bulletin !== undefined);

    const now = this.clock.now();
    const forecasts = bulletins
      .flatMap((bulletin) => bulletin.forecasts)
      .filter(({ endIso }) => new Date(endIso) > now);
    const selected = selectForecast(forecasts, target, now);
    const source = selected && bulletins.find((bulletin) => bulletin.forecasts.includes(selected));
    if (!source) return undefined;

    const nearestArea = near && twoHour.value && findNearestArea(twoHour.value, near);
    const area =
      nearestArea && selected.horizon === 'twoHour' ? toAreaName(nearestArea.name) : undefined;
    // The 2-hour forecast has no temperature of its own.
    const ranges =
      selected.ranges ?? forecasts.find(({ horizon }) => horizon === 'twentyFourHour')?.ranges;
    return {
      type: 'weather',
      payload: {
        feedStatus: source.feedStatus,
        near,
        area,
        selected: { ...selected, ranges },
        forecasts,
      },
      sourceTime: source.issuedIso,
      isEstimate: true,
    };
  }
}
