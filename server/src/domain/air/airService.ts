import { AIR_FEEDS } from '../../feeds/dataGovSg/airReadings.ts';
import { readRealTimeFeed } from '../../feeds/dataGovSg/realTimeFeed.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import type { Clock } from '../../lib/clock.ts';
import { HOUR_MS } from '../../lib/singaporeTime.ts';
import type { AirCard, AirIndex, AirMeasure } from '../../schemas/air.ts';
import type { FeedStatus, NamedLocation } from '../../schemas/common.ts';
import type { Region } from '../../schemas/region.ts';
import { findRegion } from '../weather/regions.ts';
import { AIR_BANDS, getBandName, getStrictestAdvice } from './bands.ts';

// Readings are hourly. The age of a reading also reveals a feed that responds but has stalled.
const STALE_READING_AGE_MS = 3 * HOUR_MS;
const MAX_READING_AGE_MS = 12 * HOUR_MS;

interface IndexResult {
  feedStatus: FeedStatus;
  index: AirIndex;
}

export class AirService {
  constructor(
    private readonly feeds: Feeds,
    private readonly clock: Clock,
  ) {}

  /** Leads with `measure` when it is available. Returns `undefined` when neither measure is. */
  async findCard(measure: AirMeasure, near?: NamedLocation): Promise<AirCard | undefined> {
    const region = near && findRegion(near);
    const results = await Promise.all([
      this.findIndex(measure, region),
      this.findIndex(measure === 'psi' ? 'pm25' : 'psi', region),
    ]);
    const availableResults = results.filter((result) => result !== undefined);
    const [first, second] = availableResults;
    if (!first) return undefined;
    return {
      type: 'air',
      payload: {
        feedStatus: first.feedStatus,
        near,
        region,
        primary: first.index,
        secondary: second?.index,
        advice: getStrictestAdvice(availableResults.map(({ index }) => index.selected.band)),
      },
      sourceTime: first.index.measuredIso,
      isEstimate: true,
    };
  }

  private async findIndex(measure: AirMeasure, region?: Region): Promise<IndexResult | undefined> {
    const feed = await readRealTimeFeed(this.feeds, AIR_FEEDS[measure]);
    if (!feed.value) return undefined;
    const { measuredIso } = feed.value;
    const ageMs = this.clock.now().getTime() - Date.parse(measuredIso);
    if (ageMs > MAX_READING_AGE_MS) return undefined;

    const readings = feed.value.readings.map((reading) => ({
      ...reading,
      band: getBandName(measure, reading.value),
    }));
    const selected =
      readings.find((reading) => reading.region === region) ??
      readings.reduce((highest, reading) => (reading.value > highest.value ? reading : highest));
    return {
      feedStatus: ageMs > STALE_READING_AGE_MS ? 'stale' : feed.status,
      index: { measure, measuredIso, selected, readings, bands: AIR_BANDS[measure] },
    };
  }
}
