import { readLiftMaintenanceFeed } from '../../feeds/dataMall/liftMaintenance.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import type { Clock } from '../../lib/clock.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import { waitAtMost } from '../../lib/timeout.ts';
import type {
  ExitSuggestion,
  LiftOutage,
  PlatformCrowd,
  StationCard,
  StationDetail,
} from '../../schemas/station.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { isLineOpen } from './lineHours.ts';
import { getLineOfCode } from './lines.ts';
import { findCrowdReading } from './platformCrowds.ts';
import type { StationExits } from './railRepository.ts';
import { findStation } from './stations.ts';
import { buildStationTimes, type TimesRequest } from './stationTimes.ts';
import type { Timetable } from './timetable.ts';

const OPTIONAL_FEED_TIMEOUT_MS = 500;

export interface StationRequest extends TimesRequest {
  topic: StationDetail['topic'];
  /** Crowd levels are current when this is absent. */
  forecastTime?: Date;
  exitSuggestion?: ExitSuggestion;
}

interface StationDependencies {
  timetable: Timetable;
  exits: StationExits;
  calendar: ServiceCalendar;
  feeds: Feeds;
  clock: Clock;
  checkTimetableExpiry: () => void;
}

/** A slow feed delays only the answers that are about it. */
function waitForFeed<Value>(read: Promise<Value>, isRequired: boolean): Promise<Value | undefined> {
  return isRequired ? read : waitAtMost(read, OPTIONAL_FEED_TIMEOUT_MS);
}

function toLiftOutage({ description }: { description: string }): LiftOutage {
  const exitName = /\bexit ([a-z]\d?|\d+)\b/i.exec(description)?.[1];
  return { description, exitName: exitName?.toUpperCase() ?? null };
}

export class StationService {
  constructor(private readonly dependencies: StationDependencies) {}

  async getCard(request: StationRequest): Promise<StationCard> {
    const { timetable, exits, calendar, feeds, clock, checkTimetableExpiry } = this.dependencies;
    const { station, topic, forecastTime } = request;
    const { code, name, nameZh, lat, lng } = station;
    checkTimetableExpiry();
    const [lifts, platforms] = await Promise.all([
      waitForFeed(readLiftMaintenanceFeed(feeds), topic === 'lifts'),
      Promise.all(station.codes.map((platformCode) => this.getCrowd(platformCode, request))),
    ]);
    // A lift can be filed under any code of its interchange.
    const stationLifts = lifts?.value?.filter((lift) => findStation(lift.stationCode) === station);

    const measurementTime = forecastTime ? null : platforms.find(({ timeIso }) => timeIso)?.timeIso;
    const sourceTimes: Partial<Record<typeof topic, string | null>> = {
      crowd: measurementTime,
      lifts: lifts && formatIsoTime(lifts.sourceTime),
    };
    return {
      type: 'station',
      payload: {
        code,
        name,
        nameZh,
        lat,
        lng,
        topic,
        platforms,
        times: buildStationTimes(timetable, calendar, request),
        exits: exits.get(code) ?? [],
        exitSuggestion: request.exitSuggestion ?? null,
        liftFeedStatus: lifts?.status ?? 'unavailable',
        liftOutages: stationLifts?.map(toLiftOutage) ?? [],
      },
      sourceTime: sourceTimes[topic] ?? formatIsoTime(clock.now()),
      isEstimate: topic !== 'exits' && topic !== 'lifts',
    };
  }

  private async getCrowd(
    code: string,
    { topic, forecastTime }: StationRequest,
  ): Promise<PlatformCrowd> {
    const { timetable, feeds, clock } = this.dependencies;
    const time = forecastTime ?? clock.now();
    const platform = { line: getLineOfCode(code), code, isForecast: forecastTime !== undefined };
    // The feed keeps reporting levels, even high ones, while stations are shut.
    if (!isLineOpen(timetable, platform.line, time))
      return { ...platform, level: 'closed', timeIso: null };

    const read = findCrowdReading(feeds, code, time, platform.isForecast);
    const reading = await waitForFeed(read, topic === 'crowd');
    return { ...platform, level: reading?.level ?? 'unknown', timeIso: reading?.timeIso ?? null };
  }
}
