import { Router } from 'express';
import { formatTimeOfDay } from '../../src/answers/phrases.ts';
import { getCalendarDate } from '../../src/lib/singaporeTime.ts';
import type { SimulatorContext, SimulatorState } from './simulatorContext.ts';
import { ALERT_SCENARIOS, type ScenarioName } from './trainAlertScenarios.ts';

const LIFTS_UNDER_MAINTENANCE = [
  {
    Line: 'CCL',
    StationCode: 'CC15',
    StationName: 'Bishan',
    LiftID: 'L2',
    LiftDesc: 'Exit A Street level - Concourse',
  },
  {
    Line: 'NEL',
    StationCode: 'NE12',
    StationName: 'Serangoon',
    LiftID: '',
    LiftDesc: 'Concourse - Platform B',
  },
];

function buildAlerts(scenarioName: ScenarioName, publicationTime: Date): object {
  const { status, segments, messages } = ALERT_SCENARIOS[scenarioName];
  const timeOfDay = formatTimeOfDay(publicationTime);
  return {
    Status: status,
    AffectedSegments: segments,
    Message: messages.map((message) => ({
      Content: `${timeOfDay}-${message}`,
      CreatedDate: `${getCalendarDate(publicationTime)} ${timeOfDay}:00`,
    })),
  };
}

export function createRailFeedsRouter(context: SimulatorContext, state: SimulatorState): Router {
  const router = Router();
  router.get('/datamall/TrainServiceAlerts', (_request, response) => {
    response.json({ value: buildAlerts(state.alertScenario, context.clock.now()) });
  });
  router.get('/datamall/v2/FacilitiesMaintenance', (_request, response) => {
    response.json({ value: LIFTS_UNDER_MAINTENANCE });
  });
  return router;
}
