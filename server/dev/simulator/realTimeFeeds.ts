import { Router } from 'express';
import type { Clock } from '../../src/lib/clock.ts';
import {
  formatIsoTime,
  getCalendarDate,
  getMinuteOfDate,
  getTimeAtMinute,
} from '../../src/lib/singaporeTime.ts';

/** Returns the fractional hour of the Singapore day. */
export function getHourOfDay(time: Date): number {
  return getMinuteOfDate(getCalendarDate(time), time) / 60;
}

/** Formats the instant `hour` hours after the midnight before `now`. */
export function formatHour(now: Date, hour: number): string {
  return formatIsoTime(getTimeAtMinute(getCalendarDate(now), hour * 60));
}

/** Serves each builder's result, by feed name, in the envelope of data.gov.sg. */
export function createRealTimeRouter(
  clock: Clock,
  builders: Record<string, (now: Date) => object>,
): Router {
  const router = Router();
  for (const [feedName, buildData] of Object.entries(builders)) {
    router.get(`/datagovsg/v2/real-time/api/${feedName}`, (_request, response) => {
      response.json({ code: 0, data: buildData(clock.now()), errorMsg: '' });
    });
  }
  return router;
}
