import { Router, type Request } from 'express';
import { getCrowdFeedLine } from '../../src/domain/rail/platformCrowds.ts';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import {
  formatIsoTime,
  getCalendarDate,
  getMinuteOfDate,
  getTimeAtMinute,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from '../../src/lib/singaporeTime.ts';
import { pickSeeded } from './seededValues.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const MEASUREMENT_INTERVAL_MS = 10 * MINUTE_MS;
const FORECAST_INTERVAL_MINUTES = 30;
const PEAK_HOURS = [7, 8, 17, 18];

function listRequestedCodes(request: Request): string[] {
  const codes = STATIONS.flatMap((station) => station.codes);
  return codes.filter((code) => getCrowdFeedLine(code) === request.query.TrainLine);
}

export function createStationCrowdRouter({ clock, calendar }: SimulatorContext): Router {
  function getCrowdLevel(code: string, time: Date): string {
    const date = getCalendarDate(time);
    const hour = Math.floor(getMinuteOfDate(date, time) / 60);
    const isPeak = calendar.getDayType(date) === 'weekday' && PEAK_HOURS.includes(hour);
    return pickSeeded(`${code}/${hour}`, isPeak ? ['m', 'h'] : ['l', 'l', 'l', 'm']);
  }

  const router = Router();
  router.get('/datamall/PCDRealTime', (request, response) => {
    // Like DataMall, lag by more than one interval.
    const intervalIndex = Math.floor(clock.now().getTime() / MEASUREMENT_INTERVAL_MS) - 2;
    const startTime = new Date(intervalIndex * MEASUREMENT_INTERVAL_MS);
    const value = listRequestedCodes(request).map((code) => ({
      Station: code,
      StartTime: formatIsoTime(startTime),
      EndTime: formatIsoTime(new Date(startTime.getTime() + MEASUREMENT_INTERVAL_MS)),
      CrowdLevel: getCrowdLevel(code, startTime),
    }));
    response.json({ value });
  });
  router.get('/datamall/PCDForecast', (request, response) => {
    const date = getCalendarDate(clock.now());
    const startTimes = Array.from(
      { length: MINUTES_PER_DAY / FORECAST_INTERVAL_MINUTES },
      (_, index) => getTimeAtMinute(date, index * FORECAST_INTERVAL_MINUTES),
    );
    const stations = listRequestedCodes(request).map((code) => ({
      Station: code,
      Interval: startTimes.map((time) => ({
        Start: formatIsoTime(time),
        CrowdLevel: getCrowdLevel(code, time),
      })),
    }));
    response.json({
      value: [{ Date: formatIsoTime(getTimeAtMinute(date, 0)), Stations: stations }],
    });
  });
  return router;
}
