import { getSingaporeHour } from '../../lib/singaporeTime';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(nowMs: number): DayPeriod {
  const hour = getSingaporeHour(nowMs);
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
