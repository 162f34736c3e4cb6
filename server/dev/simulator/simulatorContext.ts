import type { BusNetwork } from '../../src/domain/bus/busNetwork.ts';
import type { ServiceCalendar } from '../../src/domain/calendar/serviceCalendar.ts';
import type { Clock } from '../../src/lib/clock.ts';

/** What the simulated feeds are derived from. */
export interface SimulatorContext {
  clock: Clock;
  calendar: ServiceCalendar;
  busNetwork: BusNetwork;
}
