import { readTrainAlertsFeed } from '../../../feeds/dataMall/trainAlerts.ts';
import type { Feeds } from '../../../feeds/feeds.ts';
import type { Clock } from '../../../lib/clock.ts';
import { formatIsoTime } from '../../../lib/singaporeTime.ts';
import type { FeedStatus, RailLine } from '../../../schemas/common.ts';
import type { LineStatus } from '../../../schemas/trainStatus.ts';
import { findNextOpening, isLineOpen } from '../lineHours.ts';
import type { Timetable } from '../timetable.ts';
import { listLineTracks } from '../tracks.ts';
import { createLineStatus, listLineStatuses } from './lineStatuses.ts';

interface NetworkStatus {
  feedStatus: FeedStatus;
  sourceTime: Date;
  lines: LineStatus[];
}

/** Stations of `line`, in running order, between which a journey should not rely on trains. */
export interface DisruptedSegment {
  line: RailLine;
  codes: string[];
}

export class TrainStatusService {
  constructor(
    private readonly timetable: Timetable,
    private readonly feeds: Feeds,
    private readonly clock: Clock,
  ) {}

  async getNetworkStatus(): Promise<NetworkStatus> {
    const { status: feedStatus, value, sourceTime } = await readTrainAlertsFeed(this.feeds);
    const lines = listLineStatuses(value).map((status) => this.applyOperatingHours(status));
    return { feedStatus, sourceTime, lines };
  }

  /** A disruption that names no stations covers its whole line. */
  async listDisruptedSegments(): Promise<DisruptedSegment[]> {
    const { value } = await readTrainAlertsFeed(this.feeds);
    return listLineStatuses(value)
      .filter(({ status }) => status === 'disrupted')
      .flatMap(({ line, affectedStations }) =>
        affectedStations.length > 0
          ? [{ line, codes: affectedStations.map(({ code }) => code) }]
          : listLineTracks(line).map(({ codes }) => ({ line, codes })),
      );
  }

  private applyOperatingHours(lineStatus: LineStatus): LineStatus {
    const { line, message, notices } = lineStatus;
    const now = this.clock.now();
    if (isLineOpen(this.timetable, line, now)) return lineStatus;
    const opening = findNextOpening(this.timetable, line, now);
    const opensAtIso = opening ? formatIsoTime(opening) : null;
    return { ...createLineStatus(line, 'closed'), message, notices, opensAtIso };
  }
}
