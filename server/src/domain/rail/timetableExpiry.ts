import type { Clock } from '../../lib/clock.ts';
import type { Logger } from '../../lib/logger.ts';
import { getServiceDate, type IsoDate } from '../../lib/singaporeTime.ts';
import type { Timetable } from './timetable.ts';

/** Returns a check that warns the operator, at most once a day, when the timetable has expired. */
export function createExpiryCheck(timetable: Timetable, clock: Clock, logger: Logger): () => void {
  let checkedDate: IsoDate | undefined;
  return () => {
    const serviceDate = getServiceDate(clock.now());
    if (serviceDate === checkedDate) return;
    checkedDate = serviceDate;
    if (!timetable.isExpired(serviceDate)) return;
    logger.warn(
      { serviceDate },
      'The timetable in train-gtfs.zip has expired: run "npm run data:download" and "npm run data:import"',
    );
  };
}
