import { readLiftMaintenanceFeed } from '../../feeds/dataMall/liftMaintenance.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import type { Clock } from '../../lib/clock.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import { waitAtMost } from '../../lib/timeout.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type {
  LiftOutage,
  LineIncident,
  PlatformCrowd,
  StationCard,
  StationDetail,
} from '../../schemas/station.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { findExitSuggestion, listStepFreeExits } from './exitSuggestion.ts';
import { isLineOpen } from './lineHours.ts';
import { getLineOfCode } from './lines.ts';
import { findCrowdReading } from './platformCrowds.ts';
import type { StationExits } from './railRepository.ts';
import { findStation, type Station } from './stations.ts';
import { buildStationTimes, type TimesRequest } from './stationTimes.ts';
import type { TrainStatusService } from './status/trainStatusService.ts';
import type { Timetable } from './timetable.ts';

const OPTIONAL_FEED_TIMEOUT_MS = 500;

interface StationRequest extends TimesRequest {
  topic: StationDetail['topic'];
  /** Crowd levels are current when this is absent. */
  forecastTime?: Date;
  /** The place to suggest an exit for. `searchTerm` is its name as typed. */
  destination?: NamedLocation;
  searchTerm?: string;
}

interface StationDependencies {
  timetable: Timetable;
  exits: StationExits;
  status: TrainStatusService;
  calendar: ServiceCalendar;
  feeds: Feeds;
  clock: Clock;
  checkTimetableExpiry: () => void;
}

/** A slow feed delays only the answers that are about it. */
function waitForFeed<Value>(
  read: Promise<Value>,
  { isRequired }: { isRequired: boolean },
): Promise<Value | undefined> {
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
    const { station, topic, forecastTime, destination, searchTerm } = request;
    const { code, name, nameZh, lat, lng } = station;
    checkTimetableExpiry();
    const [lifts, platforms, incidents] = await Promise.all([
      waitForFeed(readLiftMaintenanceFeed(feeds), { isRequired: topic === 'lifts' }),
      Promise.all(station.codes.map((platformCode) => this.getCrowd(platformCode, request))),
      this.listIncidents(station),
    ]);
    // A lift can be filed under any code of its interchange.
    const stationLifts = lifts?.value?.filter((lift) => findStation(lift.stationCode) === station);
    const liftOutages = stationLifts?.map(toLiftOutage) ?? [];
    const stationExits = exits.get(code) ?? [];
    const usableExits =
      topic === 'lifts' ? listStepFreeExits(stationExits, liftOutages) : stationExits;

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
        incidents,
        times: buildStationTimes(timetable, calendar, request, clock.now()),
        exits: stationExits,
        exitSuggestion: findExitSuggestion(usableExits, destination, searchTerm) ?? null,
        liftFeedStatus: lifts?.status ?? 'unavailable',
        liftOutages,
      },
      sourceTime: sourceTimes[topic] ?? formatIsoTime(clock.now()),
      isEstimate: topic !== 'exits' && topic !== 'lifts',
    };
  }

  private async listIncidents({ lines }: Station): Promise<LineIncident[]> {
    const network = await waitAtMost(
      this.dependencies.status.getNetworkStatus(),
      OPTIONAL_FEED_TIMEOUT_MS,
    );
    return (network?.lines ?? []).flatMap(({ line, status }) =>
      lines.includes(line) && (status === 'disrupted' || status === 'delayed')
        ? { line, status }
        : [],
    );
  }

  private async getCrowd(
    code: string,
    { topic, forecastTime }: StationRequest,
  ): Promise<PlatformCrowd> {
    const { timetable, feeds, clock } = this.dependencies;
    const time = forecastTime ?? clock.now();
    const platform = { line: getLineOfCode(code), code, isForecast: forecastTime !== undefined };
    // The feed keeps reporting levels, even high ones, while stations are shut.
    if (!isLineOpen(timetable, platform.line, time)) {
      return { ...platform, level: 'closed', timeIso: null };
    }

    const read = findCrowdReading(feeds, code, time, forecastTime ? 'forecast' : 'measurement');
    const reading = await waitForFeed(read, { isRequired: topic === 'crowd' });
    return { ...platform, level: reading?.level ?? 'unknown', timeIso: reading?.timeIso ?? null };
  }
}
