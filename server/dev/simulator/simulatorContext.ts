import type { BusNetwork } from '../../src/domain/bus/busNetwork.ts';
import type { ServiceCalendar } from '../../src/domain/calendar/serviceCalendar.ts';
import type { Clock } from '../../src/lib/clock.ts';
import type { Fault } from './faults.ts';
import type { ScenarioName } from './trainAlertScenarios.ts';

export interface SimulatorState {
  /** Applies to every feed. */
  fault: Fault;
  alertScenario: ScenarioName;
  /** JSON bodies that replace the simulated ones, by request path. */
  bodyOverrides: Map<string, unknown>;
  requestCounts: Map<string, number>;
}

/** What the simulated feeds are derived from. */
export interface SimulatorContext {
  clock: Clock;
  calendar: ServiceCalendar;
  busNetwork: BusNetwork;
}
