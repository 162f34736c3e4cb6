import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, it } from 'vitest';
import { getSiteName } from '../../src/domain/bike/siteNames.ts';
import { toAreaName } from '../../src/domain/weather/areaNames.ts';
import { toWeatherCondition } from '../../src/domain/weather/conditions.ts';
import { AIR_FEEDS } from '../../src/feeds/dataGovSg/airReadings.ts';
import { FOUR_DAY_OUTLOOK_FEED } from '../../src/feeds/dataGovSg/fourDayOutlook.ts';
import { readRealTimeFeed } from '../../src/feeds/dataGovSg/realTimeFeed.ts';
import { TWENTY_FOUR_HOUR_FORECAST_FEED } from '../../src/feeds/dataGovSg/twentyFourHourForecast.ts';
import { TWO_HOUR_FORECAST_FEED } from '../../src/feeds/dataGovSg/twoHourForecast.ts';
import { readBicycleParkingFeed } from '../../src/feeds/dataMall/bicycleParking.ts';
import { readLiftMaintenanceFeed } from '../../src/feeds/dataMall/liftMaintenance.ts';
import { readCrowdFeed } from '../../src/feeds/dataMall/stationCrowd.ts';
import { readVacantTaxiFeed } from '../../src/feeds/dataMall/taxiAvailability.ts';
import { readCameraImageFeed, readCameraLinkFeed } from '../../src/feeds/dataMall/trafficImages.ts';
import { readTrafficIncidentFeed } from '../../src/feeds/dataMall/trafficIncidents.ts';
import { readTravelTimeFeed } from '../../src/feeds/dataMall/travelTimes.ts';
import { FeedCache } from '../../src/feeds/feedCache.ts';
import { createUpstreamClients } from '../../src/feeds/feeds.ts';
import { taxiStandRowSchema } from '../../src/importer/taxi/importTaxiStands.ts';
import {
  getReferencePath,
  listSamplePaths,
  readReferenceJson,
  readReferenceText,
} from '../islandFiles.ts';
import { createMemoryFeedStore, silentLogger } from '../testDoubles.ts';
import { startSharedTestServer } from '../testServer.ts';

const server = await startSharedTestServer({ dataDirectory: getReferencePath('samples') });
const { clock, services, simulator } = server;
afterAll(() => server.close());

function createUncachedFeeds() {
  const cache = new FeedCache(createMemoryFeedStore(), clock, silentLogger);
  return { ...createUpstreamClients(simulator.environment, clock), cache };
}

/** Serves a recorded body at `upstreamPath` and reads it with the production client. */
async function replaySample(samplePath, upstreamPath, readFeed) {
  const body = readReferenceJson(samplePath);
  simulator.state.bodyOverrides.set(upstreamPath, body);
  const { value } = await readFeed(createUncachedFeeds());
  return { body, value };
}

function replayRealTimeSample(samplePath, feed) {
  const upstreamPath = `/datagovsg/v2/real-time/api/${feed.name}`;
  return replaySample(samplePath, upstreamPath, (feeds) => readRealTimeFeed(feeds, feed));
}

function isTranslated({ text }) {
  return toWeatherCondition(text).nameZh !== undefined;
}

describe('recorded data.gov.sg responses', () => {
  it.each(listSamplePaths('two-hr-forecast'))('%s has 47 translated areas', async (path) => {
    const { value } = await replayRealTimeSample(path, TWO_HOUR_FORECAST_FEED);

    expect(
      value.areas.filter((area) => isTranslated(area) && toAreaName(area.name).nameZh),
    ).toHaveLength(47);
  });

  it.each(listSamplePaths('twenty-four-hr-forecast'))('%s keeps every period', async (path) => {
    const { body, value } = await replayRealTimeSample(path, TWENTY_FOUR_HOUR_FORECAST_FEED);

    expect(value.periods.filter(({ regions }) => regions.every(isTranslated))).toHaveLength(
      body.data.records[0].periods.length,
    );
  });

  it.each(listSamplePaths('four-day-outlook'))('%s has four days', async (path) => {
    const { value } = await replayRealTimeSample(path, FOUR_DAY_OUTLOOK_FEED);

    expect(value.days.filter(isTranslated)).toHaveLength(4);
  });

  describe.each(['psi', 'pm25'])('%s', (measure) => {
    it.each(listSamplePaths(measure))('%s has five regions', async (path) => {
      const { value } = await replayRealTimeSample(path, AIR_FEEDS[measure]);

      expect(value.readings).toHaveLength(5);
    });
  });
});

describe('recorded DataMall responses', () => {
  describe.each([
    ['EstTravelTimes', 'est-travel-times', readTravelTimeFeed],
    ['TrafficIncidents', 'traffic-incidents', readTrafficIncidentFeed],
    ['Traffic-Imagesv2', 'traffic-images', readCameraLinkFeed],
    ['v2/FacilitiesMaintenance', 'facilities-maintenance', readLiftMaintenanceFeed],
    ['PCDRealTime', 'pcd-realtime-ewl.json', (feeds) => readCrowdFeed(feeds, 'measurement', 'EWL')],
    ['Taxi-Availability', 'taxi-availability', readVacantTaxiFeed],
    [
      'v3/BicycleParking',
      'bicycle-parking-v2',
      (feeds) => readBicycleParkingFeed(feeds, { lat: 1.36, lng: 103.75 }),
    ],
  ])('%s', (endpoint, samplePrefix, readFeed) => {
    it.each(listSamplePaths(samplePrefix))('%s keeps every row', async (path) => {
      const { body, value } = await replaySample(path, `/datamall/${endpoint}`, readFeed);

      expect(value).toHaveLength(body.value.length);
    });
  });

  it.each(listSamplePaths('pcd-forecast'))('%s has 48 slots for each station', async (path) => {
    const { body, value } = await replaySample(path, '/datamall/PCDForecast', (feeds) =>
      readCrowdFeed(feeds, 'forecast', 'EWL'),
    );

    expect(value).toHaveLength(48 * body.value[0].Stations.length);
  });

  it.each(listSamplePaths('camera-'))('%s is accepted as a camera image', async (path) => {
    const url = `${simulator.url}/${path.replace('samples', 'files')}`;

    expect(
      (await readCameraImageFeed(createUncachedFeeds(), { cameraId: '2701', url })).status,
    ).toBe('live');
  });

  it.each(listSamplePaths('taxi-stands'))('%s gives every stand a road', (path) => {
    const stands = readReferenceJson(path).value.map((row) => taxiStandRowSchema.parse(row));

    expect(stands.filter(({ roadName }) => !roadName)).toEqual([]);
  });
});

it("gives over 99% of the island's bicycle racks a name without a feed code", () => {
  const rows = parse(readReferenceText('samples/derived/bicycle-parking-island.csv'), {
    columns: true,
  });
  const names = rows.map(
    (row) =>
      getSiteName({ description: row.Description.trim(), rackType: row.RackType }, services).name,
  );
  const codedNames = names.filter((name) => /_|\bYB|\d{5}/i.test(name));
  console.log(`${codedNames.length} of ${names.length} rack names still hold a code`);

  expect(codedNames.length / names.length).toBeLessThan(0.01);
});
